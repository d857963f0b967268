import { idField, shareKinds, type ShareKind } from '@nightlife/contract';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../core/context';
import { shareUrl } from '../../views/shareUrl';
import { renderPage, type PageLinks } from './page';
import { previewers, type Preview } from './previews';

/** Search engines may list places and events, but not what people post or appear in. */
const INDEXED_KINDS: ShareKind[] = ['venue', 'promoter', 'event'];

const linksTo = ({ settings }: Context, path: string): PageLinks => ({
  app: `nightlife://${path}`,
  web: settings.webRoot && `/app/${path}`,
});

/** The same for what is deleted, hidden or never was, so the page gives none of that away. */
const gone = (kind: ShareKind | undefined): Preview => ({
  title: `This ${kind === 'media' ? 'photo or video' : (kind ?? 'page')} is no longer available`,
  text: 'It may have been deleted, or the link may be wrong. There is plenty more on tonight.',
});

export async function sendSharePage(
  ctx: Context,
  params: { kind: string; id: string },
  reply: FastifyReply,
) {
  const kind = shareKinds.find((each) => each === params.kind);
  const id = idField.safeParse(params.id).data;
  const preview = kind && id && (await previewers[kind](ctx, id));
  reply.type('text/html; charset=utf-8').header('cache-control', 'private, no-cache');
  if (!preview) return reply.code(404).send(renderPage(gone(kind), linksTo(ctx, '')));

  const links = {
    ...linksTo(ctx, preview.leadsTo ?? `${kind}/${id}`),
    canonical: shareUrl(ctx.origin, kind, id),
  };
  return reply.send(renderPage(preview, links, { isIndexed: INDEXED_KINDS.includes(kind) }));
}
