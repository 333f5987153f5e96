import {formatNumber} from '../../../utils/text';

function describeShare(count, totalCount, suffix) {
  return {
    progress: totalCount > 0 ? count / totalCount : 0,
    label: `${formatNumber(count)} of ${formatNumber(totalCount)} ${suffix}`,
  };
}

export function describeSales({soldCount, capacity}) {
  return capacity > 0
    ? describeShare(soldCount, capacity, 'sold')
    : {progress: 0, label: 'No seats on sale'};
}

export function describeCheckIns({checkedInCount, ticketCount}) {
  return describeShare(checkedInCount, ticketCount, 'checked in');
}
