import type { LessonBody } from '@pcos/core';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Microscope from 'lucide-react-native/icons/microscope';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { SectionHeader } from '../../../ui/headers';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { navigateBack } from '../../../ui/navigate-back';
import { openLink } from '../../../ui/open-link';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { describeItem } from '../describe-content';
import { ItemScreen } from '../item-screen';
import { MissingBody, MissingItemScreen } from '../missing-content';
import { NoteCard } from '../note-card';
import { useContent } from '../use-content';
import { useOpenedItem } from '../use-opened-item';

function LessonText({ body, onFinish }: { body: LessonBody; onFinish: () => void }): ReactNode {
  function finishLesson(): void {
    onFinish();
    navigateBack();
  }

  return (
    <>
      {body.sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="md" style={{ paddingVertical: SPACING.sm }}>
          <Text variant="section" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
      <NoteCard icon={Sprout} title="Try this" tone="primary" text={body.suggestion} />
      <NoteCard icon={Microscope} title="How sure is this?" tone="luteal" text={body.evidence} />
      <SectionHeader title="Sources" />
      <ListCard>
        {body.sources.map(({ title, url }) => (
          <ListRow
            key={url}
            role="link"
            title={title}
            trailing={<Icon source={ExternalLink} color="textMuted" />}
            onPress={() => openLink(url)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted">
        This is general information, not medical advice. No clinician has reviewed it.
      </Text>
      <Button label="Done" onPress={finishLesson} />
    </>
  );
}

export function LessonScreen({ onFinish }: { onFinish: (lessonId: string) => void }): ReactNode {
  const { item: lesson, isLocked } = useOpenedItem(useContent().catalogue?.lessons);
  if (!lesson) return <MissingItemScreen isRemoved={lesson === null} />;
  return (
    <ItemScreen
      item={lesson}
      overline="Lesson"
      facts={[{ icon: Clock, text: describeItem(lesson) }]}
    >
      {lesson.body ? (
        <LessonText body={lesson.body} onFinish={() => onFinish(lesson.id)} />
      ) : (
        <MissingBody item={lesson} isLocked={isLocked} />
      )}
    </ItemScreen>
  );
}
