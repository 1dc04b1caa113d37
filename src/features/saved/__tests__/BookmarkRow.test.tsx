import { fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '../../../../dev/testing/renderPart';
import { BookmarkRow } from '../components/BookmarkRow';

it('lets a screen reader rename and delete', () => {
  const handlers = { onOpen: jest.fn(), onRename: jest.fn(), onDelete: jest.fn() };
  const bookmark = { label: 'Work', originId: 'krl-boo', destinationId: 'krl-mri', modes: ['KRL'] };
  renderPart(<BookmarkRow bookmark={bookmark} {...handlers} />);
  const row = screen.getByRole('button');
  const act = label =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: row.props.accessibilityActions.find(action => action.label === label).name },
    });
  const calls = () => Object.values(handlers).map(handler => handler.mock.calls.length);

  act('Rename');
  expect(calls()).toEqual([0, 1, 0]);
  act('Delete');
  expect(calls()).toEqual([0, 1, 1]);
});
