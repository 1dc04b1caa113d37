import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '../../../../dev/testing/renderPart';
import { provideServices } from '../../../services';
import { BookmarkToggle } from '../components/BookmarkToggle';
import { renameBookmark, saveRoute, useBookmarks } from '../useBookmarks';

const route = { originId: 'krl-boo', destinationId: 'krl-mri', modes: ['KRL'] };

it('leaves a bookmark as it was after two taps, though the second comes before the first is stored', async () => {
  const write = jest.fn(async () => {});
  provideServices({ now: () => 0, haptics: { tap() {} }, storage: { read: async () => null, write } });
  await saveRoute(route, ['Bogor', 'Manggarai']);
  await renameBookmark(useBookmarks.getState().bookmarks[0].id, 'Work');
  const before = write.mock.lastCall;
  renderPart(<BookmarkToggle route={route} />);

  write.mockClear();
  fireEvent.press(screen.getByLabelText('Remove from Saved'));
  fireEvent.press(screen.getByLabelText('Remove from Saved'));
  await act(() => new Promise(setImmediate));
  expect(write.mock.calls).toEqual([['bookmarks', expect.not.stringContaining('Work')], before]);
});

it('does not offer to save a route with every mode off', () => {
  renderPart(<BookmarkToggle route={{ ...route, modes: [] }} />);
  expect(screen.queryByRole('button')).toBeNull();
});
