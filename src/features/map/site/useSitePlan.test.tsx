import { act, renderHook } from '@testing-library/react-native';

import { createTestRuntime, mockService } from '../../../../test/createTestRuntime';
import { AppProviders } from '../../../app/AppProviders';
import { useSitePlan } from './useSitePlan';

const photo = { uri: 'file:///tmp/plan.jpg', name: 'plan.jpg', mime: 'image/jpeg', sizeBytes: 1 };
const frame = { x: 0.5, y: 0.5, size: 0.00001, rotationDeg: 0 };

async function pickPlan() {
  const fileUi = mockService();
  const runtime = await createTestRuntime({
    fileUi,
    photoPicker: mockService({ pickPhotos: async () => [photo] }),
  });
  const wrapper = ({ children }) => <AppProviders {...runtime}>{children}</AppProviders>;
  const { result, unmount } = renderHook(() => useSitePlan(undefined), { wrapper });
  await act(() => result.current.pickImage(frame));
  return { fileUi, result, unmount };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('keeps the picker’s copy while the plan is being aligned', async () => {
  const { fileUi, result } = await pickPlan();

  act(() => result.current.changeFrame({ ...frame, rotationDeg: 90 }));

  expect(fileUi.deletePickedCopy).not.toHaveBeenCalled();
});

it('deletes the picker’s copy when the draft closes', async () => {
  const { fileUi, result } = await pickPlan();

  act(() => result.current.closeDraft());

  expect(fileUi.deletePickedCopy).toHaveBeenCalledWith(photo);
});

it('deletes the picker’s copy when the map unmounts', async () => {
  const { fileUi, unmount } = await pickPlan();

  unmount();

  expect(fileUi.deletePickedCopy).toHaveBeenCalledWith(photo);
});
