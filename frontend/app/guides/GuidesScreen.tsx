import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../src/components/Chip';
import { ChipRow } from '../../src/components/ChipRow';
import { EmptyState } from '../../src/components/EmptyState';
import { Screen } from '../../src/components/Screen';
import { SearchField } from '../../src/components/SearchField';
import { SectionHeading } from '../../src/components/SectionHeading';
import { GUIDE_TOPICS, listGuides, type Guide, type GuideTopic } from '../../src/guides/guides';
import { isSearchQuery, searchGuides } from '../../src/guides/search-guides';
import { useAppSelector } from '../../src/store/hooks';
import { spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';
import { GuideList } from './GuideList';

function SearchResults({ guides }: { guides: Guide[] }): ReactElement {
  const { t } = useTranslation('guides');
  const navigation = useAppNavigation();
  if (guides.length > 0) return <GuideList guides={guides} />;
  return (
    <EmptyState
      testID="guides-no-results"
      icon={SearchX}
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
      action={{
        testID: 'guides-helplines',
        label: t('search.helplines'),
        onPress: () => navigation.navigate('Helplines'),
      }}
    />
  );
}

function TopicSections({ guides }: { guides: Guide[] }): ReactElement {
  const { t } = useTranslation('guides');
  const [selectedTopic, setSelectedTopic] = useState<GuideTopic | 'all'>('all');
  return (
    <>
      <ChipRow>
        {(['all', ...GUIDE_TOPICS] as const).map((topic) => (
          <Chip
            key={topic}
            testID={`guides-topic-${topic}`}
            label={t(`topics.${topic}`)}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </ChipRow>
      {GUIDE_TOPICS.filter((topic) => selectedTopic === 'all' || topic === selectedTopic).map((topic) => (
        <View key={topic} style={styles.section}>
          <SectionHeading>{t(`topics.${topic}`)}</SectionHeading>
          <GuideList guides={guides.filter((guide) => guide.topic === topic)} />
        </View>
      ))}
    </>
  );
}

export function GuidesScreen(): ReactElement {
  const { t } = useTranslation('guides');
  const language = useAppSelector((state) => state.account.language);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchGuides(deferredQuery, language), [deferredQuery, language]);

  return (
    <Screen testID="guides-screen" title={t('title')}>
      <SearchField
        testID="guides-search"
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        blurredPlaceholder={t('search.label')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
      />
      {isSearchQuery(deferredQuery) ? (
        <SearchResults guides={results} />
      ) : (
        <TopicSections guides={listGuides(language)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
