import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderPart } from '../../../dev/testing/renderPart';
import { ErrorBoundary } from '../common';
import { Button } from '../ui';

function Screens() {
  const [broken, setBroken] = useState(false);
  if (broken) throw new Error('No such station');
  return <Button label="Find route" onPress={() => setBroken(true)} />;
}

it('stands in for a screen that throws, and leads back to the first one', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  renderPart(
    <ErrorBoundary>
      <Screens />
    </ErrorBoundary>,
  );
  fireEvent.press(screen.getByText('Find route'));
  expect(screen.getByText('This screen stopped working')).toBeTruthy();
  expect(String(logged.mock.calls)).toContain('No such station');
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Find route')).toBeTruthy();
});
