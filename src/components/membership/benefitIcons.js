import AcademicCapIcon from 'react-native-heroicons/outline/AcademicCapIcon';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import BriefcaseIcon from 'react-native-heroicons/outline/BriefcaseIcon';
import BuildingOffice2Icon from 'react-native-heroicons/outline/BuildingOffice2Icon';
import ReceiptPercentIcon from 'react-native-heroicons/outline/ReceiptPercentIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

/** The icon component and name of each value of the server's `BenefitIcon`. */
export const BENEFIT_ICONS = {
  star: {icon: StarIcon, label: 'Star'},
  ticket: {icon: TicketIcon, label: 'Ticket'},
  discount: {icon: ReceiptPercentIcon, label: 'Discount'},
  building: {icon: BuildingOffice2Icon, label: 'Building'},
  people: {icon: UserGroupIcon, label: 'People'},
  education: {icon: AcademicCapIcon, label: 'Education'},
  publication: {icon: BookOpenIcon, label: 'Publication'},
  career: {icon: BriefcaseIcon, label: 'Career'},
};
