import type { CreateSampleUser } from './seedDatabase';

export async function seedReports(_createSampleUser: CreateSampleUser): Promise<void> {}
