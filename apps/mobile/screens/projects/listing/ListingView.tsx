import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { filingOf, type Listing } from '@investor-network/contract/projects';
import { space } from '@investor-network/design-tokens';
import { layout } from '@/components/layout';
import { RichText } from '@/components/RichText';
import { Text } from '@/components/Text';
import { PostImages } from '@/screens/posts/PostImages';
import { ProjectLogo } from '../ProjectLogo';
import { Links, Needs, Section, Team, Traction, type Owner } from './parts';
import { RoundPanel } from './RoundPanel';

interface HeadingProps {
  project: { id: string; title: string; logoUrl?: string | null };
  note?: string;
}

export function ListingHeading({ project, note }: HeadingProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, layout.stack]}>
      <ProjectLogo project={project} size="large" />
      <View style={[layout.fill, styles.titles]}>
        <Text variant="figure" heading={2} selectable>
          {project.title || t('projects.mine.untitled')}
        </Text>
        {Boolean(note) && (
          <Text variant="caption" tone="faint">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

interface ListingViewProps {
  id: string;
  listing: Listing;
  owner: Owner;
  /** Only while it is live. */
  expiresAt?: string;
  /** Under the round: what this listing is to the reader. */
  standing?: ReactNode;
  deck?: ReactNode;
}

/** Pictures are often slides. */
const PICTURE_SHAPE = { width: 16, height: 9 };

/** A listing, the same for a visitor, its owner and the editor's preview. It goes into a `ScrollBody`. */
export function ListingView({ id, listing, owner, expiresAt, standing, deck }: ListingViewProps) {
  const { t } = useTranslation();
  return (
    <>
      <ListingHeading project={{ ...listing, id }} note={filingOf(listing)} />
      {listing.oneLiner && (
        <Text variant="reading" selectable>
          {listing.oneLiner}
        </Text>
      )}
      <RoundPanel listing={listing} expiresAt={expiresAt} />
      {standing}
      <Traction figures={listing.traction} />
      {deck}
      <Needs needs={listing.needs} />
      <Team owner={owner} people={listing.team} />
      <Section title={t('projects.listing.about')}>
        <RichText markdown={listing.summary} headings />
      </Section>
      <PostImages isWhole images={listing.imageUrls.map((url) => ({ id: url, url, ...PICTURE_SHAPE }))} />
      <Links links={[listing.website ?? [], listing.links].flat()} />
      <Text variant="caption" tone="faint">
        {t('projects.listing.unchecked')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ titles: { gap: space.xs } });
