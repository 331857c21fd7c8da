export { default } from '../../components/export/ExportSheet';
