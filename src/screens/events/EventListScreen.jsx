import Screen from '../../components/Screen';

export default function EventListScreen() {
  return <Screen variant="large" title="Events" />;
}
