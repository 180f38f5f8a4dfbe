import { listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type StartListening } from '../../../app/redux';
import { selectDocumentSource } from './documentSelectors';
import { downloadChanged, downloadRetried, selectDocument } from './documentSlice';
import { sendInk } from './documentThunks';
import { loadDocument } from './documentTransfer';

const hasDocumentChanged = matchChange(state => selectDocument(state)?.id);

/** The key of an encrypted document can arrive after the document. */
const hasReadabilityChanged = matchChange(state => typeof selectDocumentSource(state) === 'object');

export function addDocumentListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, ...states) =>
      downloadRetried.match(action) ||
      hasDocumentChanged(action, ...states) ||
      hasReadabilityChanged(action, ...states),
    async effect(_action, listenerApi) {
      const { dispatch, signal } = listenerApi;
      listenerApi.cancelActiveListeners();
      const presentedDocument = selectDocument(listenerApi.getState());
      const source = selectDocumentSource(listenerApi.getState());
      if (!presentedDocument || typeof source !== 'object') {
        return;
      }
      function onProgress(progress: number) {
        if (!signal.aborted) {
          dispatch(downloadChanged({ status: 'loading', progress }));
        }
      }
      const file = await listenerApi.pause(
        dispatch(
          loadDocument({ ...presentedDocument, file: source }, { signal, onProgress }),
        ).catch(() => null),
      );
      dispatch(downloadChanged(file ? { status: 'loaded', file } : { status: 'failed' }));
    },
  });

  startListening({
    predicate: hasDocumentChanged,
    async effect(_action, { extra, getOriginalState }) {
      const previousDocument = selectDocument(getOriginalState());
      if (previousDocument) {
        await extra.services.fileStore.deleteFile(previousDocument.id);
      }
    },
  });

  listenToEvent(startListening, 'connection.ready', (_event, listenerApi) => {
    if (listenerApi.getState().document.download.status === 'failed') {
      listenerApi.dispatch(downloadRetried());
    }
  });

  listenToEvent(startListening, 'connection.ready', async (_event, { dispatch, getState }) => {
    for (const update of getState().document.pendingInk) {
      await dispatch(sendInk(update));
    }
  });
}
