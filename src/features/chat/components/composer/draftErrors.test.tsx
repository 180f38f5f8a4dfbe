import { act, fireEvent, screen } from '@testing-library/react-native';

import { createChatResponses } from '../../../../../test/chatFixtures';
import { createTestRuntime } from '../../../../../test/createTestRuntime';
import { testRoom, testUser } from '../../../../../test/fixtures';
import { renderChatView } from '../../../../../test/renderChatView';
import { addDraftFiles } from '../../messageThunks';

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function renderDraft(text) {
  const runtime = await createTestRuntime({}, createChatResponses());
  await flushUpdates();
  renderChatView(runtime);
  await flushUpdates();
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await flushUpdates();
  return runtime;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['large.bin', 26 * 1024 * 1024, 'large.bin: That file is larger than 25 MB.'],
  ['empty.bin', 0, 'empty.bin: That file is empty.'],
])('shows the error of %s beside the unchanged draft', async (name, sizeBytes, expectedText) => {
  const { store } = await renderDraft('My caption');
  const file = { uri: `file:///${name}`, name, mime: 'application/octet-stream', sizeBytes };

  await act(() => store.dispatch(addDraftFiles(testRoom.id, [file], testUser.inputLimits)));
  await flushUpdates();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My caption');
});

it('says how many characters to remove from a text over the limit', async () => {
  await renderDraft('a'.repeat(4002));

  expect(screen.getByText(/up to 4,000 characters\. Remove 2 characters/)).toBeOnTheScreen();
});

it('disables Send for a text over the limit', async () => {
  await renderDraft('a'.repeat(4002));

  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('refuses an oversized video without copying it', async () => {
  const { store, dependencies } = await renderDraft('');
  const file = { uri: 'file:///a.mp4', name: 'a.mp4', mime: 'video/mp4', sizeBytes: 80 * 2 ** 20 };

  await act(() => store.dispatch(addDraftFiles(testRoom.id, [file], testUser.inputLimits)));
  await flushUpdates();

  expect(screen.getByText(/^That video is 80 MB, and the limit is 25 MB/)).toBeOnTheScreen();
  expect(dependencies.services.fileStore.importFile).not.toHaveBeenCalled();
});
