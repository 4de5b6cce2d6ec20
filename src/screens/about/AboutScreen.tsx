import CloudOff from 'lucide-react-native/icons/cloud-off';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactElement, useState } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { DeskScene } from '../../components/figure/DeskScene';
import { useIllustrationSize } from '../../components/figure/useIllustrationSize';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DISCLAIMER, SAFETY_NOTE } from '../../domain/disclaimer';
import { type Credit, CREDITS } from './credits';
import { CreditSheet } from './CreditSheet';

const PRIVACY_FACTS = [
  {
    icon: Smartphone,
    title: 'Your history',
    description: 'Resets, grades and settings are stored here. There is no account or tracking.',
  },
  {
    icon: Lock,
    title: 'Your photos',
    description: 'They are graded on this phone, and never uploaded or added to your gallery.',
  },
  {
    icon: CloudOff,
    title: 'No cloud backup',
    description: 'Phone backups leave your history out. Export it before you change phones.',
  },
  {
    icon: Share,
    title: 'Only what you share',
    description: 'A weekly card or an export leaves when you send it. Neither holds a photo.',
  },
];

export function AboutScreen(): ReactElement {
  const size = useIllustrationSize(150);
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <IllustratedMessage
        illustration={<DeskScene size={size} />}
        title="Desk Posture Habit"
        titleVariant="heading"
      />
      <RowGroup title="Your health">
        <RowContent icon={Stethoscope} title="Not medical advice" description={DISCLAIMER} />
        <RowContent icon={Heart} title="Go easy" description={SAFETY_NOTE} />
      </RowGroup>
      <RowGroup title="What stays on your phone">
        {PRIVACY_FACTS.map((fact) => (
          <RowContent key={fact.title} {...fact} />
        ))}
      </RowGroup>
      <RowGroup title="Licenses">
        {CREDITS.map((credit) => (
          <ActionRow
            key={credit.name}
            title={credit.name}
            value={credit.attributions[0]?.licenseId}
            description={credit.description}
            onPress={() => setOpenCredit(credit)}
          />
        ))}
      </RowGroup>
      {openCredit && <CreditSheet credit={openCredit} onClose={() => setOpenCredit(null)} />}
    </Screen>
  );
}
