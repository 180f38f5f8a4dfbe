import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Profile } from '../../../api/generated';

interface BlocksState extends EntityState<Profile, string> {
  isLoaded: boolean;
}

const adapter = createEntityAdapter<Profile>({
  sortComparer: (first, second) => first.displayName.localeCompare(second.displayName),
});
const { selectAll } = adapter.getSelectors();

/** The people whom the user has blocked. Persisted, so that their content stays hidden offline. */
export const blocksSlice = createSlice({
  name: 'blocks',
  initialState: (): BlocksState => adapter.getInitialState({ isLoaded: false }),
  reducers: {
    blocksLoaded(state, action: PayloadAction<Profile[]>) {
      adapter.setAll(state, action.payload);
      state.isLoaded = true;
    },
    userBlocked(state, action: PayloadAction<Profile>) {
      adapter.setOne(state, action.payload);
    },
    userUnblocked(state, action: PayloadAction<string>) {
      adapter.removeOne(state, action.payload);
    },
  },
  selectors: {
    selectBlockedUsers: state => selectAll(state),
    selectBlockedUserIds: createSelector(
      (state: BlocksState) => state.ids,
      (ids): ReadonlySet<string> => new Set(ids),
    ),
    selectIsBlocked: (state, userId: string) => userId in state.entities,
  },
});

export const { blocksLoaded, userBlocked, userUnblocked } = blocksSlice.actions;
export const { selectBlockedUserIds, selectBlockedUsers, selectIsBlocked } = blocksSlice.selectors;
