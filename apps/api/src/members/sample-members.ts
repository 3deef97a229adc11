import type { ProfileChange, ProfileForm } from '@investor-network/contract/members';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY } from '../common/clock';
import { SampleContent } from '../common/sample-content';
import { Secrets } from '../common/secrets';
import { MembersService } from './members.service';
import { hashPassword } from './passwords';

type Row = [
  name: string,
  ProfileForm['role'],
  ProfileForm['industries'],
  ProfileForm['regions'],
  ProfileForm['goals'],
];

// prettier-ignore
const PEOPLE = {
  member: ['Sam Lindqvist', 'investor', ['energy', 'climate', 'technology'], ['europe'], ['invest', 'research']],
  moderator: ['Morgan Adeyemi', 'analyst', ['financial-services', 'technology'], ['europe', 'africa'], ['research']],
  ingrid: ['Ingrid Halvorsen', 'founder', ['energy', 'industrials'], ['europe'], ['raise-capital', 'find-advisor']],
  tomas: ['Tomás Ferreira', 'analyst', ['energy', 'climate'], ['europe', 'latin-america'], ['research', 'advise']],
  amara: ['Amara Okonjo', 'founder', ['healthcare', 'transport'], ['africa'], ['find-co-founder', 'find-advisor']],
  priya: ['Priya Raman', 'investor', ['technology', 'financial-services', 'energy'], ['asia-pacific', 'europe'], ['invest']],
  lukas: ['Lukas Brandner', 'entrepreneur', ['energy', 'transport', 'climate'], ['europe'], ['find-partners', 'raise-capital']],
  noor: ['Noor Haddad', 'founder', ['agriculture-food', 'climate'], ['middle-east', 'africa'], ['raise-capital']],
  diego: ['Diego Arancibia', 'entrepreneur', ['materials-mining', 'financial-services'], ['latin-america'], ['find-partners']],
  claire: ['Claire Dumont', 'investor', ['energy', 'real-estate', 'climate'], ['europe', 'north-america'], ['invest', 'advise']],
  kenji: ['Kenji Morita', 'founder', ['industrials', 'technology'], ['asia-pacific'], ['raise-capital', 'find-partners']],
  hannah: ['Hannah Whitlock', 'founder', ['education', 'media-telecom'], ['north-america'], ['find-co-founder']],
  marek: ['Marek Zielinski', 'founder', ['energy', 'real-estate'], ['europe'], ['raise-capital']],
  zanele: ['Zanele Dube', 'analyst', ['consumer-retail', 'travel-hospitality'], ['africa', 'global'], ['research', 'advise']],
  elif: ['Elif Karaca', 'investor', ['energy', 'healthcare'], ['europe', 'middle-east'], ['invest']],
  owen: ['Owen Prescott', 'investor', ['energy', 'technology', 'agriculture-food'], ['north-america', 'europe'], ['invest']],
} satisfies Record<string, Row>;

/** `member` and `moderator` are the two that a newcomer signs in as. */
export type SamplePerson = keyof typeof PEOPLE;
export const SAMPLE_PEOPLE = Object.keys(PEOPLE) as SamplePerson[];

// prettier-ignore
const DETAILS: Partial<Record<SamplePerson, ProfileChange>> = {
  member: { firm: 'Vinterhamn Capital', about: 'I write first cheques into grid and storage companies.' },
  ingrid: { about: 'Process engineer turned founder. Twelve years in industrial heat.', links: ['https://ingrid.example/'] },
  priya: { firm: 'Kaveri Lane Partners', about: 'Seed investor in payments, software and clean power.' },
  claire: { firm: 'Dumont Family Office', about: 'Patient capital for energy and buildings.' },
  tomas: { firm: 'Ferreira Research', about: 'I cover power markets in Iberia and Brazil.' },
};

const WITH_SIGN_IN: SamplePerson[] = ['member', 'moderator'];
const emailOf = (person: SamplePerson) => `${person}@sample.example`;

@Injectable()
export class SampleMembers implements OnModuleInit {
  constructor(
    private readonly samples: SampleContent,
    private readonly members: MembersService,
    private readonly secrets: Secrets,
  ) {}

  onModuleInit(): void {
    this.samples.add({
      name: 'members',
      order: 0,
      load: () => this.samples.inThePast(90 * DAY, () => this.load()),
    });
  }

  async idOf(person: SamplePerson): Promise<string> {
    const member = await this.members.findByEmail(emailOf(person));
    if (!member) throw new Error(`The sample member ${person} was deleted`);
    return member.id;
  }

  /** The passwords come from this installation's secret, so they can be shown at every start without being stored. */
  signIns() {
    return WITH_SIGN_IN.map((person) => ({
      person,
      email: emailOf(person),
      password: this.secrets
        .keyedHash('sample-password', person)
        .replace(/[^a-km-z2-9]/gi, '')
        .slice(0, 12)
        .toLowerCase(),
    }));
  }

  private async load(): Promise<void> {
    for (const person of SAMPLE_PEOPLE) {
      const [displayName, role, industries, regions, goals] = PEOPLE[person];
      const password = this.signIns().find((signIn) => signIn.person === person)?.password;
      const id = await this.members.create(emailOf(person), password ? await hashPassword(password) : null);
      if (!id) continue;
      await this.members.update(id, { isSample: true, isModerator: person === 'moderator' });
      await this.members.changeProfile(id, {
        displayName,
        role,
        industries,
        regions,
        goals,
        ...DETAILS[person],
      });
    }
  }
}
