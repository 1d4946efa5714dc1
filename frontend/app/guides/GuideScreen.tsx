import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { HelplineList } from '../../src/find-help/components/HelplineList';
import { getHelpline } from '../../src/find-help/helplines';
import { getGuide } from '../../src/guides/guides';
import { useAppSelector } from '../../src/store/hooks';
import { radii, spacing, tones } from '../../src/theme';
import { useAppNavigation, useRouteParams } from '../navigation/hooks';
import { GuideList } from './GuideList';
import { GuideSources } from './GuideSources';
import { GuideSteps } from './GuideSteps';
import { CareDeadlines, NearestCareCentre } from './UrgentCare';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading>{title}</SectionHeading>
      {children}
    </View>
  );
}

export function GuideScreen(): ReactElement {
  const { t } = useTranslation('guides');
  const navigation = useAppNavigation();
  const language = useAppSelector((state) => state.account.language);
  const guide = getGuide(useRouteParams<'Guide'>().guideId, language);
  const isAfterRape = guide.id === 'after-rape';
  const isCallUrgent = isAfterRape || guide.id === 'suicidal-thoughts' || guide.id === 'strangulation';
  const helplines = (
    <Section title={t('sections.call')}>
      <HelplineList helplines={guide.helplineIds.map(getHelpline)} />
    </Section>
  );

  return (
    <Screen
      testID="guide-screen"
      title={t(`topics.${guide.topic}`)}
      footer={
        <Button
          testID="guide-find-help"
          icon={MapPin}
          label={t(`findHelp.${guide.serviceFilter}`)}
          onPress={() => navigation.navigate('FindHelp', { filter: guide.serviceFilter })}
        />
      }
    >
      <Text testID="guide-title" role="heading" variant="title">
        {guide.title}
      </Text>
      {isAfterRape && <CareDeadlines />}
      <View style={[styles.panel, styles.summary]}>
        <Text>{guide.summary}</Text>
      </View>
      {isAfterRape && <NearestCareCentre />}
      {isCallUrgent && helplines}
      <Section title={t('sections.steps')}>
        <GuideSteps steps={guide.steps} isChecklist={isAfterRape} />
      </Section>
      <Section title={t('sections.ifItGoesWrong')}>
        <View style={[styles.panel, styles.troubleshooting]}>
          {guide.ifItGoesWrong.map((text) => (
            <Text key={text}>{text}</Text>
          ))}
        </View>
      </Section>
      {!isCallUrgent && helplines}
      <Section title={t('sections.related')}>
        <GuideList guides={guide.relatedGuideIds.map((id) => getGuide(id, language))} />
      </Section>
      <GuideSources guide={guide} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  panel: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  summary: { backgroundColor: tones.primary.background, borderColor: tones.primary.border },
  troubleshooting: { backgroundColor: tones.warning.background, borderColor: tones.warning.border },
});
