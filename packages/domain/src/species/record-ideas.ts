// Titles that an owner can pick for a milestone or a health entry, by kind of animal.
import type { HealthEntry } from '../health/health-entry';
import type { AnimalKind } from './species';

export type HealthIdea = Pick<HealthEntry, 'type' | 'title'>;

const MILESTONES: Record<AnimalKind, readonly string[]> = {
  dog: ['First bath', 'First walk', 'House-trained'],
  cat: ['First purr', 'Used the litter tray', 'First bath'],
  smallMammal: ['Ate from my hand', 'First cuddle', 'First bath'],
  horse: ['First ride', 'First bath', 'Loaded into a trailer'],
  farm: ['Joined the herd', 'First day on grass', 'First bath'],
  bird: ['First flight', 'First bath', 'Stepped onto my hand'],
  poultry: ['First egg', 'Joined the flock', 'First bath'],
  reptile: ['First shed', 'First bath', 'Ate from my hand'],
  amphibian: ['First meal at home', 'Moved to a bigger tank', 'Grew legs'],
  fish: ['First meal at home', 'Moved to a bigger tank', 'Ate from my hand'],
  invertebrate: ['First moult', 'First meal at home', 'Moved to a bigger home'],
  other: ['First bath', 'First outing', 'Ate from my hand'],
};

export function milestoneIdeas(kind: AnimalKind): string[] {
  return ['Came home', ...MILESTONES[kind], 'First birthday', 'Made a friend'];
}

const visit = (title: string): HealthIdea => ({ type: 'vet_visit', title });
const vaccination = (title: string): HealthIdea => ({ type: 'vaccination', title });
const milestone = (title: string): HealthIdea => ({ type: 'milestone', title });

const CHECK_UP = visit('Check-up');
const WEIGHED = milestone('Weighed');
const EATING_WELL = milestone('Eating well');
const DOG_OR_CAT = [CHECK_UP, vaccination('First vaccination'), vaccination('Booster'), visit('Microchipped'), WEIGHED];

const HEALTH: Record<AnimalKind, readonly HealthIdea[]> = {
  dog: DOG_OR_CAT,
  cat: DOG_OR_CAT,
  smallMammal: [CHECK_UP, visit('Teeth checked'), milestone('Nails trimmed'), WEIGHED],
  horse: [CHECK_UP, vaccination('Booster'), visit('Teeth checked'), milestone('Hooves trimmed')],
  farm: [CHECK_UP, vaccination('Booster'), milestone('Wormed'), milestone('Hooves trimmed')],
  bird: [CHECK_UP, milestone('Finished moulting'), milestone('Claws trimmed'), WEIGHED],
  poultry: [CHECK_UP, milestone('Wormed'), milestone('Checked for mites'), WEIGHED],
  reptile: [CHECK_UP, milestone('Shed cleanly'), EATING_WELL, WEIGHED],
  amphibian: [milestone('Finished quarantine'), EATING_WELL, CHECK_UP],
  fish: [milestone('Finished quarantine'), milestone('Water tested'), EATING_WELL],
  invertebrate: [milestone('Moulted safely'), EATING_WELL, milestone('Measured')],
  other: [CHECK_UP, EATING_WELL, WEIGHED],
};

export const healthIdeas = (kind: AnimalKind): readonly HealthIdea[] => HEALTH[kind];
