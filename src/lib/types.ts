import type { components } from '@/lib/api.generated';

type Schemas = components['schemas'];

export type Baby = Schemas['Baby'];
export type BabyTombstone = Schemas['BabyTombstone'];
export type Contact = Schemas['Contact'];
export type CustomFood = Schemas['CustomFood'];
export type DoctorVisit = Schemas['DoctorVisit'];
export type FoodLog = Schemas['FoodLog'];
export type FoodState = Schemas['FoodState'];
export type AllergenProgress = Schemas['AllergenProgress'];
export type AcknowledgedReaction = Schemas['AcknowledgedReaction'];

export type FeedingStyle = Schemas['FeedingStyle'];
export type FoodSource = Schemas['FoodSource'];
export type EczemaSeverity = Schemas['EczemaSeverity'];
export type Diet = Schemas['Diet'];
export type Amount = Schemas['Amount'];
export type Liking = Schemas['Liking'];
export type Reaction = Schemas['Reaction'];
export type SymptomId = Schemas['SymptomId'];
export type TreatmentId = Schemas['TreatmentId'];
export type AvoidReason = Schemas['AvoidReason'];
export type VisitAnswer = Schemas['VisitAnswer'];
export type VisitReaction = Schemas['VisitReaction'];
export type VisitOutcome = Schemas['VisitOutcome'];
export type AllergenOutcome = Schemas['AllergenOutcome'];
export type FoodOutcome = Schemas['FoodOutcome'];
export type AllergenState = Schemas['AllergenState'];
export type AllergenId = Schemas['AllergenId'];
export type FoodGroup = Schemas['FoodGroup'];
export type Texture = Schemas['Texture'];
export type ReviewerRole = Schemas['ReviewerRole'];
export type ArticleTopic = Schemas['ArticleTopic'];
export type Stage = Schemas['Stage'];
export type Audience = Schemas['Audience'];
export type IllustrationId = Schemas['IllustrationId'];
export type CutShape = Schemas['CutShape'];
export type DishShape = Schemas['DishShape'];

export type Food = Schemas['Food'];
export type Serving = Schemas['Serving'];
export type Allergen = Schemas['Allergen'];
export type Tip = Schemas['Tip'];
export type Article = Schemas['Article'];
export type Recipe = Schemas['Recipe'];
export type Ingredient = Schemas['Ingredient'];
export type HealthInfo = Schemas['HealthInfo'];
export type LabelTerm = Schemas['LabelTerm'];

export type User = Schemas['User'];
export type Entitlement = Schemas['Entitlement'];
export type Favorite = Schemas['Favorite'];
export type Question = Schemas['Question'];
export type Member = Schemas['Member'];
export type SentInvitation = Schemas['SentInvitation'];
export type ReceivedInvitation = Schemas['ReceivedInvitation'];
export type Household = Schemas['Household'];
export type AccountUpdate = Schemas['AccountUpdate'];

export type Checkpoint = Schemas['Checkpoint'];
export type Reconciliation = Schemas['Reconciliation'];
export type SignIn = Schemas['SignIn'];
export type Changes = Schemas['Changes'];
export type Edit = Schemas['Edit'];
export type PushFields = Schemas['PushFields'];
export type ErrorBody = Schemas['ErrorBody'];
