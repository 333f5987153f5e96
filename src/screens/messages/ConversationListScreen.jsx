import Screen from '../../components/Screen';

export default function ConversationListScreen() {
  return <Screen variant="large" title="Messages" />;
}
