import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faHorseHead} from '@fortawesome/free-solid-svg-icons/faHorseHead';
import {faMotorcycle} from '@fortawesome/free-solid-svg-icons/faMotorcycle';
import {faPersonBiking} from '@fortawesome/free-solid-svg-icons/faPersonBiking';
import {faShip} from '@fortawesome/free-solid-svg-icons/faShip';
import type {RaceType} from '@ledger/types';

export const RACE_TYPE_ICONS: Record<RaceType, IconDefinition> = {
  horse: faHorseHead,
  boat: faShip,
  keirin: faPersonBiking,
  auto: faMotorcycle,
};
