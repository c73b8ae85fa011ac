import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { IconTextInput } from '@/components/ui/forms/IconTextInput';
import { useShoppingActions } from '@/hooks/shopping/useShoppingActions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { getErrorMessage } from '@/lib/errorMessages';

const LABEL = 'Add anything';

export function AddItemField(): ReactElement {
  const actions = useShoppingActions();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const hasText = text.trim() !== '';

  const addItems = useAsyncAction(
    async () => {
      await actions.addItems(text);
      // The parent may have begun the next item during the save.
      setText((currentText) => currentText.replace(text, ''));
    },
    (cause) => setError(getErrorMessage(cause)),
  );

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function submitText(): void {
    setError(null);
    if (hasText) void addItems.run();
  }

  return (
    <View className="gap-2 px-4 pb-2 pt-1">
      <IconTextInput
        icon="add"
        aria-label={LABEL}
        placeholder={LABEL}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        enterKeyHint="done"
        submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
        hasError={error !== null}
        button={
          hasText && (
            <IconButton
              variant="plain"
              icon="arrow-up-circle"
              color="link"
              label="Add to the list"
              onPress={submitText}
            />
          )
        }
      />
      {error !== null && <ErrorNotice message={error} />}
    </View>
  );
}
