import { act } from '@testing-library/react-native';
import { renderPart } from '../../../dev/testing/renderPart';
import { i18n } from '../../i18n';
import { switchDataset, useDataset } from '../../store/useDataset';
import { useWording } from '../common';

it('gives every component the same wording, and a new one for a new language or dataset', async () => {
  const seen = new Set();
  function Reader() {
    seen.add(useWording());
    return null;
  }
  renderPart([1, 2, 3].map(key => <Reader key={key} />));
  await act(() => i18n.changeLanguage('id'));
  act(() => switchDataset(Object.create(useDataset.getState())));
  expect([...seen].map(wording => wording.language)).toEqual(['en', 'id', 'id']);
});
