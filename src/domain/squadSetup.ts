import type { Squad } from './contracts';

export type SetupStep = { name: 'paymentDetails' | 'players' | 'fixture'; isDone: boolean };

export function listSetupSteps(squad: Squad, hasFixtures: boolean): SetupStep[] {
  return [
    { name: 'paymentDetails', isDone: squad.hasPaymentDetails },
    { name: 'players', isDone: squad.memberCount > 1 },
    { name: 'fixture', isDone: hasFixtures },
  ];
}
