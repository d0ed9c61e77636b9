import type { Member } from '@pilates/core';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/notices';

export function Cautions({ member, named }: { member: Member | undefined; named?: boolean }): ReactNode {
  return member?.cautions ? <Banner message={named ? `${member.name}: ${member.cautions}` : member.cautions} /> : null;
}
