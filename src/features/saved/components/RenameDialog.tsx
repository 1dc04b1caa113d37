import { useState } from 'react';
import { useWording } from '../../../components/common';
import { Dialog } from '../../../components/modals';
import { Field } from '../../../components/ui';
import { refusalText } from '../actions';
import { LABEL_LIMIT } from '../label';
import { renameBookmark, type Bookmark } from '../useBookmarks';

export function RenameDialog({ bookmark, onClose }: { bookmark: Bookmark; onClose(): void }) {
  const { t } = useWording();
  const [label, setLabel] = useState(bookmark.label);
  const [error, setError] = useState<string>();

  function save() {
    if (label.trim() === '') setError(t('saved.nameMissing'));
    else renameBookmark(bookmark.id, label).then(onClose, refusal => setError(refusalText(refusal)));
  }

  return (
    <Dialog
      title={t('saved.renameTitle')}
      confirm={{ label: t('saved.save'), onPress: save }}
      dismiss={{ label: t('common.cancel'), onPress: onClose }}
    >
      <Field
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        label={t('saved.name')}
        maxLength={LABEL_LIMIT}
        value={label}
        error={error}
        onChangeText={text => {
          setLabel(text);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
