import {StyleSheet, View} from 'react-native';

import RemoteImage from '../../components/graphics/RemoteImage';
import Card from '../../components/layout/Card';
import PostMetadata from '../../components/news/PostMetadata';
import Text from '../../components/text/Text';
import {spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {formatRelativeTime} from '../../utils/dates';

/** @param {{post: import('../../services/api/generated/schema').PostSummary}} props */
export default function PostCard({post, onPress}) {
  const {colors} = useTheme();

  return (
    <Card isPadded={false} onPress={onPress}>
      {Boolean(post.coverThumbnailUrl) && (
        <RemoteImage
          aria-hidden
          url={post.coverThumbnailUrl}
          style={[styles.cover, {backgroundColor: colors.surfaceMuted}]}
        />
      )}
      <View style={styles.body}>
        <PostMetadata post={post} dateLabel={formatRelativeTime(post.publishedAt)} />
        <Text variant="heading" style={styles.title}>
          {post.title}
        </Text>
        {Boolean(post.excerpt) && (
          <Text color="textSecondary" numberOfLines={2}>
            {post.excerpt}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {height: 148},
  body: {gap: spacing.xs, padding: spacing.lg},
  title: {marginTop: spacing.xs},
});
