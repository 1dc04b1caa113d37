import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/modals';
import { Field } from '../../../components/ui';
import { LABEL_LIMIT, renameBookmark, type Bookmark } from '../useBookmarks';

export function RenameDialog({ bookmark, onClose }: { bookmark: Bookmark; onClose(): void }) {
  const { t } = useTranslation();
  const [label, setLabel] = useState(bookmark.label);
  const [error, setError] = useState<string>();

  function save() {
    if (label.trim() === '') setError(t('saved.nameMissing'));
    else renameBookmark(bookmark.id, label).then(onClose, () => setError(t('common.notSaved')));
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
