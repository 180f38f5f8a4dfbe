import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { InkColor, InkSegment, StageDocument } from '../../../api/generated';
import { getEventAction, type ServerEventOf } from '../../../api/serverEvents';
import type { LocalFile } from '../../../platform/files';
import { podiumRoomChanged } from '../podiumSlice';

type AnnotationTool = 'pointer' | 'pen';
export type PageAddress = Pick<ServerEventOf<'doc.ink'>, 'roomId' | 'documentId' | 'pageIndex'>;
export type InkUpdate = Omit<ServerEventOf<'doc.ink'>, 'type'>;

type Download =
  | { status: 'loading'; progress: number }
  | { status: 'loaded'; file: LocalFile }
  | { status: 'failed' };

interface DocumentState {
  roomId: string | null;
  current: StageDocument | null;
  /** The newest page turn that the server has not answered. */
  requestedPage: PageAddress | null;
  /** The user's ink that the server has not acknowledged, oldest first. */
  pendingInk: InkUpdate[];
  download: Download;
  pointer: ServerEventOf<'doc.pointer'> | null;
  tool: AnnotationTool | null;
  inkColor: InkColor;
}

const initialState: DocumentState = {
  roomId: null,
  current: null,
  requestedPage: null,
  pendingInk: [],
  download: { status: 'loading', progress: 0 },
  pointer: null,
  tool: null,
  inkColor: 'orange',
};

function isCurrentPage({ current }: DocumentState, { documentId, pageIndex }: PageAddress) {
  return current?.id === documentId && current.pageIndex === pageIndex;
}

/** Idempotent, because the author applies a segment both when drawing it and when it comes back. */
function applyInk(state: DocumentState, payload: InkUpdate): void {
  if (!state.current || !isCurrentPage(state, payload)) {
    return;
  }
  const { strokeId, color, offset, points } = payload.segment;
  const stroke = state.current.strokes.find(({ id }) => id === strokeId);
  if (stroke) {
    stroke.points.splice(offset, points.length, ...points);
  } else if (offset === 0) {
    state.current.strokes.push({
      id: strokeId,
      authorId: payload.authorId,
      color,
      points: [...points],
    });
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
    requestedPageChanged(state, action: PayloadAction<PageAddress | null>) {
      state.requestedPage = action.payload;
    },
    inkDrawn(state, { payload }: PayloadAction<InkUpdate>) {
      state.pendingInk.push(payload);
      applyInk(state, payload);
    },
    inkSettled(state, { payload: { strokeId, offset } }: PayloadAction<InkSegment>) {
      state.pendingInk = state.pendingInk.filter(
        ({ segment }) => segment.strokeId !== strokeId || segment.offset !== offset,
      );
    },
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
        // The copy of each stroke keeps `applyInk` from changing the action's payload.
        state.current = payload.document && {
          ...payload.document,
          strokes: payload.document.strokes.map(stroke => ({
            ...stroke,
            points: [...stroke.points],
          })),
        };
        state.pendingInk.forEach(update => applyInk(state, update));
        state.pointer = null;
      })
      .addCase(getEventAction('doc.ink'), (state, { payload }) => applyInk(state, payload))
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

export const {
  downloadChanged,
  downloadRetried,
  inkColorSelected,
  inkDrawn,
  inkSettled,
  requestedPageChanged,
  toolSelected,
} = documentSlice.actions;
export const { selectDocument, selectDocumentFile } = documentSlice.selectors;
