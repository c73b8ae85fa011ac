import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Illustration } from '@/components/illustrations/Illustration';
import { Banner } from '@/components/ui/feedback/Banner';
import { Icon } from '@/components/ui/display/Icon';
import { openQuestionForm } from '@/lib/navigation';

export const AskQuestionCard = memo(function AskQuestionCard(): ReactElement {
  return (
    <Pressable role="button" onPress={openQuestionForm} className="active:opacity-70">
      <Banner
        picture={<Illustration id="stethoscope" size={52} />}
        title="Ask a question"
        message={'Replies appear here.\nNot for emergencies.'}
        trailing={
          <View className="h-11 w-11 items-center justify-center rounded-full bg-surface">
            <Icon name="arrow-forward" size={22} />
          </View>
        }
      />
    </Pressable>
  );
});
