import { NOTICE_TOPIC_NAMES } from '@investor-network/contract/notice-settings';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { Controller, Get, HttpCode, Post, Query, Res } from '@nestjs/common';
import { ApiQuery } from '@nestjs/swagger';
import type { Response } from 'express';
import { z } from 'zod';
import { Public } from '../common/access';
import { Settings } from '../common/settings';
import { parseInput } from '../common/validation';
import { NoticeChoices } from './notice-choices';
import { NOTICE_SETTINGS_PATH, OptionalMail, UNSUBSCRIBE_PATH } from './optional-mail';

const querySchema = z.object({ token: z.string().catch('') });

const STYLE = `
  :root { color-scheme: dark; }
  body { max-width: 26em; margin: auto; padding: ${space.xxxl}px ${space.gutter}px;
    background: ${colors.page}; color: ${colors.supporting}; font: 16px/1.5 system-ui, sans-serif; }
  h1 { color: ${colors.main}; font-size: 26px; }
  a { display: inline-block; padding: ${space.md}px 0; color: ${colors.link}; }
  button { width: 100%; min-height: ${sizes.control}px; border: 0; border-radius: ${radii.box}px; cursor: pointer;
    background: ${colors.accent}; color: ${colors.page}; font: inherit; font-weight: 600; }`;

/** Mail scanners open every link, so a GET only asks. The page's button and mail apps send a POST. */
@Controller(UNSUBSCRIBE_PATH)
@Public()
@ApiQuery({ name: 'token', type: String })
export class UnsubscribeController {
  constructor(
    private readonly mail: OptionalMail,
    private readonly choices: NoticeChoices,
    private readonly settings: Settings,
  ) {}

  @Get()
  ask(@Query() query: unknown, @Res({ passthrough: true }) response: Response) {
    const subject = this.mail.readToken(parseInput(querySchema, query).token);
    if (!subject) return this.refuse(response);
    return this.page(
      'Stop these mails?',
      `<p>You will get no more mail about “${NOTICE_TOPIC_NAMES[subject.topic]}”.</p>
       <form method="post"><button>Unsubscribe</button></form>`,
    );
  }

  @Post()
  @HttpCode(200)
  async unsubscribe(@Query() query: unknown, @Res({ passthrough: true }) response: Response) {
    const subject = this.mail.readToken(parseInput(querySchema, query).token);
    if (!subject) return this.refuse(response);
    await this.choices.change(subject.memberId, { [subject.topic]: { mail: false } });
    return this.page(
      'You are unsubscribed',
      `<p>You get no more mail about “${NOTICE_TOPIC_NAMES[subject.topic]}”.</p>`,
    );
  }

  private refuse(response: Response): string {
    response.status(404);
    return this.page(
      'This link does not work',
      '<p>It may have been cut short. You can also turn mail off in the app.</p>',
    );
  }

  /** Takes only our own words: nothing is escaped. */
  private page(title: string, content: string): string {
    return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · ${PRODUCT_NAME}</title>
<style>${STYLE}</style>
<main><p>${PRODUCT_NAME}</p><h1>${title}</h1>${content}
<p><a href="${this.settings.appLink(NOTICE_SETTINGS_PATH)}">Choose what reaches you</a></p></main>
</html>`;
  }
}
