import type { ClassStatus } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/notices';
import type { Tone } from '../../ui/theme';

const toneOf: Record<ClassStatus, Tone> = {
  scheduled: 'neutral',
  completed: 'accent',
  noShow: 'danger',
  cancelled: 'caution',
};

export function StatusBadge({ status }: { status: ClassStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={toneOf[status]} label={t(`status.${status}`)} />;
}
