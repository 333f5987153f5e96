import {useGetOrganizationQuery} from '../services/api';
import {useServices} from '../services/ServicesContext';

/** Card payment needs both the server's gateway and the app's tokenizer. */
export function useAcceptsCards() {
  const {tokenizeCard} = useServices();
  const {data: organization} = useGetOrganizationQuery();

  return Boolean(tokenizeCard && organization?.acceptsCards);
}
