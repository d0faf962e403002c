import type {PrintableCode} from '@boxing-club/contract/subjects/door-codes';
import type {FastifyReply} from 'fastify';
import {
  postedCode,
  rotateCode,
  type PostedCode,
} from '../../door-codes/door-codes';
import {Refusal} from '../../errors/refusal';
import {ownOrClubAdminOf, pathId} from '../access';
import {DEAD_LINK_PAGE, codeOfLink, posterLink} from '../poster-links';
import {codeImageOf, posterOf} from '../posters';
import {outsideContract, type Routes} from '../route';

export const doorCodeRoutes: Routes = (route, club, app) => {
  const {store, assetsDir} = club;
  // `club` is nobody's branch, so the club-wide code is a club admin's alone.
  const itsAdmin = ownOrClubAdminOf(pathId);

  const printable = async (
    code: PostedCode,
    callerId: string,
  ): Promise<PrintableCode> => ({
    payload: code.payload,
    image: await codeImageOf(code, assetsDir),
    posterUrl: posterLink(club, code, callerId),
  });

  const sendPoster = async (
    reply: FastifyReply,
    code: PostedCode,
  ): Promise<Buffer> => {
    // The address by which the admin reached the club is the one that members use.
    const pdf = await posterOf(code, reply.request.host, assetsDir);
    reply
      .type('application/pdf')
      .header(
        'content-disposition',
        `inline; filename="poster-${code.target}.pdf"`,
      );
    return pdf;
  };

  route('GET /codes/:id', itsAdmin, async ({caller, params}) =>
    printable(await postedCode(store.read().db, params.id), caller.id),
  );

  route('POST /codes/:id/rotate', itsAdmin, async ({caller, params}) =>
    printable(
      await store.write(({db}) => rotateCode(db, params.id)),
      caller.id,
    ),
  );

  app.get<{Params: {id: string}}>(
    '/codes/:id/poster',
    outsideContract(itsAdmin),
    async ({params}, reply) =>
      sendPoster(reply, await postedCode(store.read().db, params.id)),
  );

  app.get<{Params: {id: string}}>(
    '/posters/:id',
    outsideContract('anyone'),
    async ({params, query, headers}, reply) => {
      const code = await codeOfLink(club, params.id, query);
      if (code) {
        return sendPoster(reply, code);
      }
      if (headers.accept?.includes('text/html')) {
        return reply
          .code(403)
          .type('text/html; charset=utf-8')
          .send(DEAD_LINK_PAGE);
      }
      throw new Refusal(
        'forbidden',
        {},
        'This link no longer works; open the poster from the app again',
      );
    },
  );
};
