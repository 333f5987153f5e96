import {useCallback, useMemo} from 'react';
import MarkdownDisplay, {MarkdownIt} from 'react-native-markdown-display';

import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useServices} from '../../services/ServicesContext';
import {fonts, spacing, typography} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {resolveServerUrl} from '../../utils/resolveServerUrl';
import {MARKDOWN_RULES} from './markdownRules';

const ALLOWED_URL = /^(https?:\/\/|mailto:|\/)/i;

// The library's default parser has `typographer` on, which turns "501(c)(3)" into "501©(3)".
const parser = MarkdownIt({linkify: true});
parser.validateLink = url => ALLOWED_URL.test(url);

/** Renders the Markdown string `children`. A link that is not `ALLOWED_URL` stays text. */
export default function Markdown({children}) {
  const {colors} = useTheme();
  const {serverUrl} = useServices();
  const openUrl = useOpenUrl();
  const markdownStyles = useMemo(() => createMarkdownStyles(colors), [colors]);

  const openLink = useCallback(
    url => openUrl(resolveServerUrl(serverUrl, url)),
    [openUrl, serverUrl],
  );

  return (
    <MarkdownDisplay
      markdownit={parser}
      rules={MARKDOWN_RULES}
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
  const list = {marginBottom: spacing.sm};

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
    th: {paddingLeft: 0, fontFamily: fonts.bold},
    td: {paddingLeft: 0},
    tr: {borderColor: colors.border},
  };
}
