import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Icon } from '@/components/ui/display/Icon';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { AppTextInput } from '@/components/ui/forms/AppTextInput';
import { getInputFrameClasses } from '@/components/ui/forms/inputClasses';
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
      <View className="justify-center">
        <AppTextInput
          aria-label={LABEL}
          placeholder={LABEL}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          enterKeyHint="done"
          submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
          className={`py-3 pl-11 focus:border-link ${hasText ? 'pr-11' : 'pr-2'} ${getInputFrameClasses(error !== null)}`}
        />
        <View className="pointer-events-none absolute left-3.5">
          <Icon name="add" color="muted" />
        </View>
        {hasText && (
          <View className="absolute right-0.5">
            <IconButton
              variant="plain"
              icon="arrow-up-circle"
              color="link"
              label="Add to the list"
              onPress={submitText}
            />
          </View>
        )}
      </View>
      {error !== null && <ErrorNotice message={error} />}
    </View>
  );
}
