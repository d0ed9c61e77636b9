import type { Feedback } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '../../data/PendingBadge';
import { Column, Row } from '../../ui/layout';
import { Badge, Banner } from '../../ui/notices';
import { Text } from '../../ui/Text';

export function FeedbackSummary({ feedback }: { feedback: Feedback }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row>
        <Badge tone="accent" label={t('notes.rating', { n: feedback.rating })} />
        <PendingBadge kind="class-feedback" id={feedback.id} />
      </Row>
      {feedback.exercises.length > 0 && <Text color="muted">{feedback.exercises.join(' · ')}</Text>}
      {(['wentWell', 'improve', 'homework'] as const).map(
        (field) =>
          !!feedback[field] && (
            <Text key={field}>
              <Text color="muted">{t(`sync.field.${field}`)} </Text>
              {feedback[field]}
            </Text>
          ),
      )}
      {feedback.pain && <Banner message={feedback.painNote ?? t('sync.field.pain')} />}
    </Column>
  );
}
