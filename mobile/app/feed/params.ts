export type FeedParams = {
  Post: { id: string };
  Compose:
    | {
        postId?: string;
        authorType?: 'user' | 'venue' | 'promoter';
        authorId?: string;
        venueId?: string;
        eventId?: string;
        special?: boolean;
      }
    | undefined;
  Person: { id: string };
  Promoter: { id: string };
  BarredPeople: { hostId: string };
};
