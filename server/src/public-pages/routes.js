import { idParamsSchema } from '@kapualj/domain/common-schemas';
import { findPublishedEvent } from '../events/event-store.js';
import { getEventCacheTag } from '../events/seats.js';
import { assertFound } from '../http/api-error.js';
import { findPublishedArticles } from '../news/articles.js';
import { renderPage } from './layout.js';
import { NOT_FOUND_PAGE, SIGN_IN_RETURN_PAGE, createEventPage, createNewsPage } from './pages.js';

const HTML_TYPE = 'text/html; charset=utf-8';

export function registerPublicPageRoutes(app, context) {
  function registerPage(path, { tags, params }, createPage) {
    const options = { config: { access: 'public', cache: { tags } }, schema: params && { params } };
    app.get(path, options, async (request, reply) => {
      const page = await createPage(request.params);
      reply.type(HTML_TYPE);
      return renderPage(context, page);
    });
  }

  // People open these addresses in a browser, so a dead or truncated link gets a page too.
  app.setErrorHandler(async (error, request, reply) => {
    if (error.status !== 404 && !error.validation) throw error;
    return reply
      .code(404)
      .type(HTML_TYPE)
      .send(await renderPage(context, NOT_FOUND_PAGE));
  });

  registerPage('/hirek/:id', { tags: ['news'], params: idParamsSchema }, async ({ id }) => {
    const [article] = await findPublishedArticles(context, [id]);
    return createNewsPage(assertFound(article));
  });

  registerPage(
    '/esemenyek/:id',
    { tags: ({ params }) => [getEventCacheTag(params.id)], params: idParamsSchema },
    async ({ id }) => createEventPage(assertFound(await findPublishedEvent(context, id))),
  );

  registerPage('/app/sign-in-return', { tags: [] }, () => SIGN_IN_RETURN_PAGE);
}
