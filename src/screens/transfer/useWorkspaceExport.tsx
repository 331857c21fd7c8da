import { useCallback } from 'react';
import { useOverlay } from '../../context/OverlayContext';
import WorkspaceExportSheet from './WorkspaceExportSheet';

/** Gives the function that exports the open workspace as a ZIP. */
export function useWorkspaceExport() {
  const { present } = useOverlay();
  return useCallback(
    () => present(close => <WorkspaceExportSheet onClose={close} />),
    [present],
  );
}
