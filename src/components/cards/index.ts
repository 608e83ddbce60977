export { formatLostPetTitle, LostPetCard } from './LostPetCard';
export { ReportCard } from './ReportCard';
export { SummaryCard } from './SummaryCard';
export { EmergencyTag, LostPetTag, NEED_ICONS, NeedTag, StatusTag } from './tags';
