import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import GalleryThumbnails from 'lucide-react-native/icons/gallery-thumbnails';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { AudioRouteButton } from '../../../features/base/mediaSession/AudioRouteButton';
import { selectParticipants, selectScreenSharer } from '../../../features/call/callSelectors';
import { CallControls } from '../../../features/conference/components/CallControls';
import { CallStatus } from '../../../features/conference/components/CallStatus';
import { GridView } from '../../../features/conference/components/GridView';
import { SendingNotice } from '../../../features/conference/components/SendingNotice';
import { SpeakerView } from '../../../features/conference/components/SpeakerView';
import { TileMenu } from '../../../features/conference/components/TileMenu';
import { selectPinnedTileId, selectView } from '../../../features/conference/conferenceSelectors';
import { sharedScreenOpened, viewChosen } from '../../../features/conference/conferenceSlice';
import type { Tile } from '../../../features/conference/lib/tiles';
import { OpenPollCard } from '../../../features/engage/polls/components/OpenPollCard';
import { InviteButton } from '../../../features/invites/components/InviteButton';
import { makeStyles, useTheme } from '../../../theme/theme';
import { RoomHeader } from './RoomHeader';

/** In a shorter landscape window, the tiles need the height of the tab bar. */
const MIN_HEIGHT_FOR_TAB_BAR = 600;

function ViewButton() {
  const dispatch = useAppDispatch();
  const isGrid = useAppSelector(selectView) === 'grid';
  return (
    <IconButton
      icon={isGrid ? GalleryThumbnails : LayoutGrid}
      label={isGrid ? 'Speaker view' : 'Grid view'}
      onPress={() => dispatch(viewChosen(isGrid ? 'speaker' : 'grid'))}
    />
  );
}

/** Leads back to a shared screen that the grid or a pin has replaced. */
function HiddenScreenBanner() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const sharer = useAppSelector(selectScreenSharer);
  const isOwn = useAppSelector(state => state.account.user?.id === sharer?.id);
  const isHidden = useAppSelector(
    state => selectView(state) === 'grid' || selectPinnedTileId(state) !== undefined,
  );
  return (
    sharer &&
    isHidden && (
      <Banner
        icon={ScreenShare}
        message={
          isOwn ? 'You’re sharing your screen.' : `${sharer.displayName} is sharing a screen.`
        }
        action={{ label: 'View', onPress: () => dispatch(sharedScreenOpened(sharer.id)) }}
        style={styles.notice}
      />
    )
  );
}

export function ActiveCall() {
  const styles = useStyles();
  const { spacing } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const view = useAppSelector(selectView);
  const isOnlyParticipant = useAppSelector(state => selectParticipants(state).length === 1);
  const [selectedTile, setSelectedTile] = useState<Tile>();
  const isLandscape = width > height;
  const hidesTabBar = isLandscape && height < MIN_HEIGHT_FOR_TAB_BAR;
  useKeepAwake('conference', { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (hidesTabBar) {
      navigation.setOptions({ tabBarStyle: { display: 'none' } });
      return () => navigation.setOptions({ tabBarStyle: undefined });
    }
  }, [hidesTabBar, navigation]);

  return (
    <>
      <RoomHeader subtitle={isOnlyParticipant ? 'Waiting for others' : undefined}>
        <AudioRouteButton />
        {isOnlyParticipant ? <InviteButton /> : <ViewButton />}
      </RoomHeader>
      <View
        style={[
          styles.fill,
          isLandscape && styles.landscapeBody,
          hidesTabBar && { paddingBottom: Math.max(insets.bottom, spacing.sm) },
        ]}
      >
        <View style={styles.fill}>
          {view === 'grid' ? (
            <GridView onSelect={setSelectedTile} />
          ) : (
            <SpeakerView isLandscape={isLandscape} onSelect={setSelectedTile} />
          )}
          <View style={styles.notices}>
            <HiddenScreenBanner />
            <SendingNotice style={styles.notice} />
            <OpenPollCard style={styles.notice} />
          </View>
          <CallStatus />
        </View>
        <CallControls isVertical={isLandscape} />
      </View>
      <TileMenu tile={selectedTile} onClose={() => setSelectedTile(undefined)} />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  fill: { flex: 1 },
  landscapeBody: { flexDirection: 'row', paddingBottom: spacing.sm },
  // In a wide window, notices share a row and leave the height to the tiles.
  notices: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    marginTop: spacing.sm,
    marginHorizontal: spacing.xs,
  },
}));
