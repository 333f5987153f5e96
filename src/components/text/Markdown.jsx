import {useCallback, useMemo} from 'react';
import {Text} from 'react-native';
import MarkdownDisplay, {MarkdownIt} from 'react-native-markdown-display';

import {useOpenUrl} from '../../hooks/useOpenUrl';
import {fonts, spacing, typography} from '../../theme';
import {useTheme} from '../../ThemeContext';
import MarkdownImage from './MarkdownImage';

const ALLOWED_LINK = /^(https?:\/\/|mailto:)/i;
const ALLOWED_IMAGE = /^(https?:\/\/|\/)/i;

const parser = MarkdownIt({typographer: true, linkify: true});

// The library's image rule spreads `key` into props, which React 19 rejects.
function renderImage({key, attributes, content}) {
  return ALLOWED_IMAGE.test(attributes.src) ? (
    <MarkdownImage key={key} url={attributes.src} description={attributes.alt || content} />
  ) : null;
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

const RULES = {image: renderImage, link: renderLink};

/** Renders the Markdown string `children`. Only http, https and mailto links open. */
export default function Markdown({children}) {
  const {colors} = useTheme();
  const openUrl = useOpenUrl();
  const markdownStyles = useMemo(() => createMarkdownStyles(colors), [colors]);

  const openLink = useCallback(url => ALLOWED_LINK.test(url) && openUrl(url), [openUrl]);

  return (
    <MarkdownDisplay
      markdownit={parser}
      rules={RULES}
      style={markdownStyles}
      onLinkPress={openLink}>
      {children}
    </MarkdownDisplay>
  );
}

function createMarkdownStyles(colors) {
  const headingMargins = {marginTop: spacing.md, marginBottom: spacing.sm};
  const minorHeading = {...typography.label, ...headingMargins};
  const code = {backgroundColor: colors.surfaceMuted, borderWidth: 0, fontSize: 14};
  const list = {marginBottom: spacing.md};

  return {
    body: {...typography.body, lineHeight: 23, color: colors.text},
    paragraph: {marginTop: 0, marginBottom: spacing.md},
    heading1: {...typography.title, ...headingMargins},
    heading2: {...typography.heading, ...headingMargins},
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: {fontFamily: fonts.bold, fontWeight: undefined},
    em: {fontFamily: fonts.italic, fontStyle: undefined},
    link: {fontFamily: fonts.semiBold, color: colors.primary},
    blocklink: {borderBottomWidth: 0},
    blockquote: {
      marginLeft: 0,
      marginBottom: spacing.md,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.md,
      backgroundColor: colors.surfaceMuted,
      borderColor: colors.accent,
    },
    bullet_list: list,
    ordered_list: list,
    code_inline: {...code, padding: 0},
    code_block: {...code, marginBottom: spacing.md},
    fence: {...code, marginBottom: spacing.md},
    hr: {marginVertical: spacing.md, backgroundColor: colors.border},
    table: {marginBottom: spacing.md, borderColor: colors.border},
    th: {fontFamily: fonts.bold},
    tr: {borderColor: colors.border},
  };
}
