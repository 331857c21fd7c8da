import { DocumentDirectoryPath } from 'react-native-fs';

/** All that the editor's WebView may read: its page and the media. The database is outside it. */
export const WEB_FOLDER = `${DocumentDirectoryPath}/web`;
