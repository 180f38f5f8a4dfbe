import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { InkColor, StageDocument } from '../../../api/generated';
import { getEventAction, type ServerEventOf } from '../../../api/serverEvents';
import type { LocalFile } from '../../../platform/files';
import { podiumRoomChanged } from '../podiumSlice';

type AnnotationTool = 'pointer' | 'pen';
export type PageAddress = Pick<ServerEventOf<'doc.ink'>, 'roomId' | 'documentId' | 'pageIndex'>;
type InkUpdate = Omit<ServerEventOf<'doc.ink'>, 'type'>;

type Download =
  | { status: 'loading'; progress: number }
  | { status: 'loaded'; file: LocalFile }
  | { status: 'failed' };

interface DocumentState {
  roomId: string | null;
  current: StageDocument | null;
  download: Download;
  pointer: ServerEventOf<'doc.pointer'> | null;
  tool: AnnotationTool | null;
  inkColor: InkColor;
}

const initialState: DocumentState = {
  roomId: null,
  current: null,
  download: { status: 'loading', progress: 0 },
  pointer: null,
  tool: null,
  inkColor: 'orange',
};

function isCurrentPage({ current }: DocumentState, { documentId, pageIndex }: PageAddress) {
  return current?.id === documentId && current.pageIndex === pageIndex;
}

/** Idempotent, because the author applies a segment both when drawing it and when it comes back. */
function applyInk(state: DocumentState, { payload }: PayloadAction<InkUpdate>): void {
  if (!state.current || !isCurrentPage(state, payload)) {
    return;
  }
  const { strokeId, color, offset, points } = payload.segment;
  const stroke = state.current.strokes.find(({ id }) => id === strokeId);
  if (stroke) {
    stroke.points.splice(offset, points.length, ...points);
  } else if (offset === 0) {
    state.current.strokes.push({ id: strokeId, authorId: payload.authorId, color, points });
  }
}

/** The document on the stage of the audible room. */
export const documentSlice = createSlice({
  name: 'document',
  initialState,
  reducers: {
    downloadChanged(state, action: PayloadAction<Download>) {
      state.download = action.payload;
    },
    downloadRetried(state) {
      state.download = initialState.download;
    },
    toolSelected(state, action: PayloadAction<AnnotationTool | null>) {
      state.tool = action.payload;
    },
    inkColorSelected(state, action: PayloadAction<InkColor>) {
      state.inkColor = action.payload;
    },
    inkDrawn: applyInk,
  },
  extraReducers: builder => {
    builder
      .addCase(podiumRoomChanged, (_state, { payload: roomId }) => ({ ...initialState, roomId }))
      .addCase(getEventAction('doc.state'), (state, { payload }) => {
        if (payload.roomId !== state.roomId) {
          return;
        }
        if (payload.document?.id !== state.current?.id) {
          state.download = initialState.download;
        }
        state.current = payload.document;
        state.pointer = null;
      })
      .addCase(getEventAction('doc.ink'), applyInk)
      .addCase(getEventAction('doc.erased'), ({ current }, { payload }) => {
        if (current) {
          current.strokes = current.strokes.filter(({ id }) => !payload.strokeIds.includes(id));
        }
      })
      .addCase(getEventAction('doc.pointer'), (state, { payload }) => {
        if (isCurrentPage(state, payload)) {
          state.pointer = payload;
        }
      });
  },
  selectors: {
    selectDocument: state => state.current,
    selectDocumentFile: ({ download }) =>
      download.status === 'loaded' ? download.file : undefined,
  },
});

export const { downloadChanged, downloadRetried, inkColorSelected, inkDrawn, toolSelected } =
  documentSlice.actions;
export const { selectDocument, selectDocumentFile } = documentSlice.selectors;
