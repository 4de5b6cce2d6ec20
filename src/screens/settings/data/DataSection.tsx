import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { ActionRow } from '../../../components/ActionRow';
import { RowGroup } from '../../../components/RowGroup';
import { useStores } from '../../appContext';
import { DeleteAllSheet } from './DeleteAllSheet';
import { ImportResultSheet } from './ImportResultSheet';

export function DataSection(): ReactElement {
  const { data } = useStores();
  const { runningTask, importResult, isConfirmingDeletion } = useSnapshot(data.state);
  useEffect(() => data.closeSheets, [data]);
  return (
    <>
      <RowGroup
        title="Your data"
        note="Your history stays on this phone and isn't in its backups. Export it to move to a new phone. Photos are never exported."
      >
        <ActionRow
          icon={Upload}
          title="Export history"
          isBusy={runningTask === 'export'}
          onPress={() => void data.exportHistory()}
        />
        <ActionRow
          icon={Download}
          title="Import history"
          isBusy={runningTask === 'import'}
          onPress={() => void data.importHistory()}
        />
        <ActionRow
          icon={Trash}
          title="Delete all data"
          color="accentText"
          hasChevron={false}
          onPress={data.requestDeletion}
        />
      </RowGroup>
      {importResult && (
        <ImportResultSheet result={importResult} onDismiss={data.dismissImportResult} />
      )}
      {isConfirmingDeletion && <DeleteAllSheet />}
    </>
  );
}
