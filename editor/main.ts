import './host';
