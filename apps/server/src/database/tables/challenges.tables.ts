// TODO: implement.
export type ChallengesTables = object;
