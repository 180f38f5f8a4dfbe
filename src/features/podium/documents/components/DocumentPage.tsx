import type { StageDocument } from '../../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { Button } from '../../../../components/Button';
import { useRoom } from '../../../base/rooms/RoomContext';
import { selectDocumentSource } from '../documentSelectors';
import { downloadRetried } from '../documentSlice';
import type { PdfViewer } from '../usePdfViewer';
import { AnnotationLayer } from './AnnotationLayer';
import { PageNotice } from './PageNotice';
import { PdfPage } from './PdfPage';

function LoadingStatus({ viewer }: { viewer: PdfViewer }) {
  const dispatch = useAppDispatch();
  const download = useAppSelector(state => state.document.download);
  const source = useAppSelector(selectDocumentSource);

  if (source === 'unavailable') {
    return <PageNotice message="Waiting for another member’s phone to unlock the PDF…" />;
  }
  if (source === 'rejected') {
    return (
      <PageNotice
        isError
        message="This PDF couldn’t be verified. It needs to be presented again."
      />
    );
  }
  if (download.status === 'failed') {
    return (
      <PageNotice isError message="The PDF couldn’t be downloaded.">
        <Button
          label="Try again"
          size="compact"
          maxFontSizeMultiplier={1.4}
          onPress={() => dispatch(downloadRetried())}
        />
      </PageNotice>
    );
  }
  if (download.status === 'loading') {
    return <PageNotice message={`Loading the PDF… ${Math.round(download.progress * 100)}%`} />;
  }
  if (viewer.failure) {
    return <PageNotice isError message="This page is damaged and can’t be shown." />;
  }
  return viewer.shownPageIndex === undefined && <PageNotice message="Opening the PDF…" />;
}

/** The page that the presenter shows, with its annotations. Fills its parent. */
export function DocumentPage({
  presentedDocument,
  viewer,
}: {
  presentedDocument: StageDocument;
  viewer: PdfViewer;
}) {
  const { id: roomId } = useRoom();
  const { id: documentId, pageIndex, strokes } = presentedDocument;

  return (
    <>
      <PdfPage
        viewer={viewer}
        renderOverlay={size =>
          viewer.shownPageIndex === pageIndex && (
            <AnnotationLayer
              page={{ roomId, documentId, pageIndex }}
              strokes={strokes}
              size={size}
            />
          )
        }
      />
      <LoadingStatus viewer={viewer} />
    </>
  );
}
