import {StyleSheet, Text, View} from 'react-native';

import {spacing} from '../../theme';
import MarkdownImage from './MarkdownImage';
import MarkdownTable from './MarkdownTable';

function renderHeading({key, type}, children, parents, markdownStyles) {
  return (
    <Text key={key} role="heading" style={markdownStyles[type]}>
      {children}
    </Text>
  );
}

// The library's image rule spreads `key` into props, which React 19 rejects.
function renderImage({key, attributes, content}) {
  return <MarkdownImage key={key} url={attributes.src} description={attributes.alt || content} />;
}

function renderLink({key, attributes}, children, parents, markdownStyles, onLinkPress) {
  return (
    <Text
      key={key}
      role="link"
      onPress={() => onLinkPress(attributes.href)}
      style={markdownStyles.link}>
      {children}
    </Text>
  );
}

// The library's rule draws a faint middle dot on iOS, and bullets in a nested numbered list.
function renderListItem({key, index}, children, [list], markdownStyles) {
  const marker = list.type === 'ordered_list' ? `${(list.attributes.start ?? 1) + index}.` : '•';
  return (
    <View key={key} style={styles.listItem}>
      <Text style={[markdownStyles.body, styles.listMarker]}>{marker}</Text>
      <View style={styles.listContent}>{children}</View>
    </View>
  );
}

function renderTable({key, children: [head]}, children) {
  const [headerRow] = head.children;
  return (
    <MarkdownTable key={key} columnCount={headerRow.children.length}>
      {children}
    </MarkdownTable>
  );
}

/** These replace rules of react-native-markdown-display. */
export const MARKDOWN_RULES = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  image: renderImage,
  link: renderLink,
  list_item: renderListItem,
  table: renderTable,
};

const styles = StyleSheet.create({
  listItem: {flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs},
  listMarker: {minWidth: spacing.xl, textAlign: 'center'},
  listContent: {flex: 1},
});
