// Written and labelled by a model. Days are for Tuesday 2027-01-05.
import { lines, table } from './support.ts';

/** These are saved as typed, with no day and no assignee. */
export const ordinary = lines(`
  Review minutes from Monday
  Cancel the Sunday Times
  Pay invoice dated 3 December
  Move meeting from Tuesday to Thursday
  Tell @ben the oak is late
  Book hotel for 12 March
  Agenda for tomorrow
  Notes from today
  Closed until next Friday
  Postpone the launch to next Friday
  Nothing ships after tomorrow
  Rota as of today
  Prices valid through next Monday
  Deadline is tomorrow
  Today's deliveries
  Tomorrow’s agenda
  Friday drinks
  Friday: stock count
  Stock count Friday
  Stock count on Friday
  Stock count this Friday
  Rota next week
  Monday morning meeting notes
  Black Friday sale
  Cyber Monday banner
  Good Friday opening hours
  Easter Monday cover
  Order sun cream
  Put on sun cream
  Fix the sat nav
  Signs faded by sun
  Replace the fence by the 2nd gate
  Audit by 3rd party
  Sand before the 2nd coat
  Cut the dose by 1/2
  Increase stock by 20
  Raise prices by 3.5
  Delay the launch by two weeks
  Sort invoices by month
  Article by Sunday Times
  Design by May
  Report by April Jones
  Photos by June
  Pay INV-2027-0042
  Pay INV-2027-01-04
  Invoice 2027-01-04
  Invoice 12/03
  Q1 budget
  Restock aisle 4
  Aisle 4 may be wet
  May I have the keys
  March figures
  Order 1/2 pallet
  Order 5m cable
  Book 2 day course
  Hire a van for 2 days
  Look at 5 samples
  Refund 12.50
  Support is 24/7
  File Monday’s notes
  Bins out every Monday
  Weekly report
  Do it now
  Night shift rota
  Invoice was due Friday
  Chase payment that was due on 3 March
  Invoice past due 3 March
  Do not ship before Friday
  Don't ship before 12 March
  Call them the day before Friday
  Ship two weeks before 12 March
  Drop by tomorrow
  Delay due to Monday closure
  Due diligence for Nordbau
  Before and after photos
  Renew Physics Today
  Open friday.pdf
  Mail ann@ben.example
  3 boxes @ 5 each
  Ask @ben
  Discuss rota with @zoe
  Remind @ben about the van
  @nobody rota
  Opening hours Mon-Fri
  Trade fair 3-5 March
  Trade fair 3 to 5 March
  Reply "done by Friday" to Ana
  Slides by Friday's meeting
  Quote by Friday or Monday
  Quote by 3 or 4 March
  Quote by the first Monday in March
  Quote by the last Friday of the month
  Quote by last Friday
  Quote by Friday last week
  Quote by Friday after next
  Quote by 30 February
  Quote by 3 March 2020
  Quote by Monday 4th
  Quote by Monday this week
  Quote by yesterday
  Quote by 15 March 27
  Quote by Friday 20 chairs
  Quote in 2 weeks and 3 days
  Quote by 5pm
  Invoice due 3 December
  Call back in 2 hours
  What happened today at the depot
  Tomorrow call the bank
  Plan #friday
  Two weeks notice for Jo
  Delivery twice a week on Friday
`);

/** The line, the subject that is saved, the due day, and the assignee. */
export const commands = table(`
  VAT return by Friday 15th | VAT return | 2027-01-15
  Quote by Mon 18th | Quote | 2027-01-18
  Quote by Thursday 21st | Quote | 2027-01-21
  Quote by the 15th | Quote | 2027-01-15
  Quote by 15th | Quote | 2027-01-15
  Quote by the 1st | Quote | 2027-02-01
  Quote by next week Friday | Quote | 2027-01-15
  Quote by Friday next week | Quote | 2027-01-15
  Quote by Friday of next week | Quote | 2027-01-15
  Quote by a week on Friday | Quote | 2027-01-15
  Quote by Friday week | Quote | 2027-01-15
  Quote by two weeks from Friday | Quote | 2027-01-22
  Quote by a week tomorrow | Quote | 2027-01-13
  by Friday book hotel for 12 March | book hotel for 12 March | 2027-01-08
  Book hotel for 12 March by Friday | Book hotel for 12 March | 2027-01-08
  Send figures for March by Friday | Send figures for March | 2027-01-08
  Review minutes from Monday by Friday | Review minutes from Monday | 2027-01-08
  Stock count by Friday | Stock count | 2027-01-08
  Stock count by Friday. | Stock count. | 2027-01-08
  Stock count, by Friday | Stock count | 2027-01-08
  Stock count - due Friday | Stock count | 2027-01-08
  Stock count (due Friday) | Stock count | 2027-01-08
  Stock count due: Fri | Stock count | 2027-01-08
  Stock count due by Friday | Stock count | 2027-01-08
  Stock count due on Friday | Stock count | 2027-01-08
  Stock count before Friday | Stock count | 2027-01-08
  Stock count on or before Friday | Stock count | 2027-01-08
  STOCK COUNT BY FRIDAY | STOCK COUNT | 2027-01-08
  Stock count by Friday please | Stock count please | 2027-01-08
  Stock count by Friday at the latest | Stock count | 2027-01-08
  Stock count by Friday, then reorder | Stock count, then reorder | 2027-01-08
  Due Friday: stock count | stock count | 2027-01-08
  By Friday, count the stock | count the stock | 2027-01-08
  Send quote by Friday to Nordbau | Send quote to Nordbau | 2027-01-08
  Stock count by Tuesday | Stock count | 2027-01-05
  Stock count by Monday | Stock count | 2027-01-11
  Stock count by this Thursday | Stock count | 2027-01-07
  Stock count by sat | Stock count | 2027-01-09
  Stock count by Weds | Stock count | 2027-01-06
  Stock count today | Stock count | 2027-01-05
  Stock count tomorrow | Stock count | 2027-01-06
  Stock count tomorrow! | Stock count! | 2027-01-06
  Call Jo Tomorrow | Call Jo | 2027-01-06
  Follow up tomorrow | Follow up | 2027-01-06
  Check aisle 4 tomorrow | Check aisle 4 | 2027-01-06
  Stock count the day after tomorrow | Stock count | 2027-01-07
  Stock count next Friday | Stock count | 2027-01-15
  Stock count in two weeks | Stock count | 2027-01-19
  Stock count in 2 weeks' time | Stock count | 2027-01-19
  Stock count in a fortnight | Stock count | 2027-01-19
  Stock count in 3 days | Stock count | 2027-01-08
  Stock count in a month | Stock count | 2027-02-05
  Stock count due in 10 days | Stock count | 2027-01-15
  Stock count by next week | Stock count | 2027-01-11
  Stock count by end of week | Stock count | 2027-01-08
  Stock count by the end of next week | Stock count | 2027-01-15
  Stock count by the end of the month | Stock count | 2027-01-31
  Stock count by end of February | Stock count | 2027-02-28
  Rent by the 3rd of next month | Rent | 2027-02-03
  Audit by 3 Feb | Audit | 2027-02-03
  Audit by 3rd February | Audit | 2027-02-03
  Audit by the 3rd of February | Audit | 2027-02-03
  Audit by Feb 3 | Audit | 2027-02-03
  Audit by Feb. 3rd, 2028 | Audit | 2028-02-03
  Audit by Wed, 3 Feb | Audit | 2027-02-03
  Audit by Friday the 15th | Audit | 2027-01-15
  Audit by Friday (15th) | Audit | 2027-01-15
  Audit by Friday 15 | Audit | 2027-01-15
  Audit by 3 May | Audit | 2027-05-03
  Audit by 5 Jan | Audit | 2027-01-05
  Audit by 29 Feb | Audit | 2028-02-29
  Audit by 3/2 | Audit | 2027-02-03
  Audit by 15/1/27 | Audit | 2027-01-15
  Audit by 15.01.2027 | Audit | 2027-01-15
  Send Q1 figures by 2027-03-31 | Send Q1 figures | 2027-03-31
  Quote by Friday 3pm | = | 2027-01-08
  Quote by 5pm Friday | = | 2027-01-08
  Quote by Friday morning | = | 2027-01-08
  Quote by EOD tomorrow | = | 2027-01-06
  Slides before Monday standup | = | 2027-01-11
  Before Monday standup print the slides | = | 2027-01-11
  Rent is due Friday | = | 2027-01-08
  by Friday | = | 2027-01-08
  @ben stock count | stock count | | Ben Okafor
  @Ben Okafor: stock count | stock count | | Ben Okafor
  @Ben o-rings | o-rings | | Ben Okafor
  @ben -20% on oak | -20% on oak | | Ben Okafor
  stock count @zoe | stock count | | Zoë
  ＠luk\u00a0stock count | stock count | | Łukasz Nowak
  @sam lee rota | rota | | Sam Lee
  Urgent: @ben stock count | Urgent: stock count | | Ben Okafor
  @zoe tell @ben the oak is late | tell @ben the oak is late | | Zoë
  Tell @ben the oak is late @zoe | Tell @ben the oak is late | | Zoë
  @ben stock count by Friday | stock count | 2027-01-08 | Ben Okafor
  @ben by Friday stock count | stock count | 2027-01-08 | Ben Okafor
  stock count @ben by Friday | stock count | 2027-01-08 | Ben Okafor
  stock count tomorrow @ben | stock count | 2027-01-06 | Ben Okafor
  by Friday @ben stock count | stock count | 2027-01-08 | Ben Okafor
  Ask @ben tomorrow | Ask @ben | 2027-01-06
  Tell @ben the oak is late by Friday | Tell @ben the oak is late | 2027-01-08
  @ben stock count tomorrow #shop | stock count #shop | 2027-01-06 | Ben Okafor
`);
