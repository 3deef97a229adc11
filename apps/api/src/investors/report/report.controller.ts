import { listingReportRoutes } from '@investor-network/contract/listing-report';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../../common/route';
import { ListingReports } from './listing-reports';
import { People } from './people';

@Controller()
export class ReportController {
  constructor(
    private readonly reports: ListingReports,
    private readonly people: People,
  ) {}

  @Route(listingReportRoutes.report)
  report({ caller, params }: Input<typeof listingReportRoutes.report>) {
    return this.reports.report(caller.id, params.id);
  }

  @Route(listingReportRoutes.forecast)
  forecast({ caller, params }: Input<typeof listingReportRoutes.forecast>) {
    return this.reports.forecast(caller.id, params.id);
  }

  @Route(listingReportRoutes.people)
  listPeople({ caller, params, query }: Input<typeof listingReportRoutes.people>) {
    return this.people.list(caller.id, params.id, query);
  }

  @Route(listingReportRoutes.person)
  person({ caller, params }: Input<typeof listingReportRoutes.person>) {
    return this.people.get(caller.id, params.id, params.memberId);
  }

  @Route(listingReportRoutes.changePerson)
  changePerson({ caller, params, body }: Input<typeof listingReportRoutes.changePerson>) {
    return this.people.change(caller.id, params.id, params.memberId, body);
  }
}
