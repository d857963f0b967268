export type MediaParams = {
  BlockedPeople: undefined;
};
