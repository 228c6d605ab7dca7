// More lines, written and labelled by a model. Days are for Tuesday 2027-01-05.
import { lines, table } from './support.ts';

export const moreOrdinary = lines(`
  Chase Harlow & Sons for the December statement
  Van MOT booked for Thursday
  Who is covering Saturday?
  Swap Jo's shift from Wed to Fri
  Boiler broke down yesterday
  Why was the shop shut on Monday
  Update the website with Sunday hours
  Saturday staff contracts
  New price list effective 1 April
  Lease ends 30 September
  Year end 31 March accounts
  Christmas party 17 Dec
  Complaint about last Tuesday's delivery
  Timesheets for week ending 10 Jan
  Rota w/c 11 Jan
  Payroll for the 25th
  Order 12 x 3/4 inch elbows
  Shorten the shelf by 3/4
  Widen the door by 10 cm
  Divide the bill by 4
  Reduce waste by 15%
  Grow sales by 2028
  Sort the list by date
  Go through the stock one by one
  Painting by Mark 2nd attempt
  Damage caused by Monday's storm
  Damage caused by Sunday storm
  Cancel order placed by Jan
  Invoice sent by May 2026
  Meet by the 1st floor lift
  Due to leave: Friday cover
  Overdue Friday reports
  Nearby Sunday markets
  Stand-by Monday crew
  Thank Jo for today
  What is left for next Friday
  Ideas about tomorrow
  Carry over to tomorrow
  Leave the sign up till tomorrow
  Shop is closed from next Monday
  Forecast beyond next Friday
  Compare yesterday with today
  Compare yesterday and today
  Tomorrow Ltd contract
  Advert in Farming Today
  Today programme interview
  Next Friday's rota
  Next steps for Nordbau
  Two weeks in Spain: cover needed
  In two weeks we move, plan it
  Can it be done in 2 days or less
  Finish in 3 hours
  30 day payment terms
  5th anniversary cake
  21st birthday card for Amy
  Flat 3, 12 March Road boiler
  Deliver to 4 May Street
  Call 0161 496 0000
  Upgrade to 10.2.27
  PO 15/1 is missing
  Check CCTV from 3pm Friday
  Daily cash-up sheet
  Monthly stock take
  Cleaner comes on Mondays
  Send figures by Friday every week
  Holiday 2-9 August
  Closed 24 Dec - 2 Jan
  Deliver between Monday and Wednesday
  Deliver by Monday/Tuesday
  Deliver by Monday - Wednesday
  Deliver by mid March
  Deliver by early next week
  Deliver by the week of 18 Jan
  Deliver by the second Friday of February
  Deliver by the 2nd Friday of February
  Deliver by the 2nd week of February
  Deliver by Friday in March
  Deliver by the Friday after Easter
  Deliver by Friday before Easter
  Deliver by 32 January
  Deliver by Friday the thirteenth
  It should have been paid by 3 January
  Need 3 quotes by the twentieth
  Never order before the 10th
  Thanks to @zoe for the cake
  @ben and @zoe to count stock
  Handover from @ben
  Cover for @sam on Friday
  Follow us @oakandiron
  Meet @ 3
  Is @ben in on Friday?
  明日までに請求書を送ってください
  Angebot bis Freitag
`);

export const moreCommands = table(`
  Renew the van insurance by 28 Jan | Renew the van insurance | 2027-01-28
  Renew the van insurance by Jan 28th | Renew the van insurance | 2027-01-28
  Send drawings to Harlow by Thurs | Send drawings to Harlow | 2027-01-07
  Send drawings by thursday pls | Send drawings pls | 2027-01-07
  Can you do the rota by Friday? | Can you do the rota? | 2027-01-08
  Don't forget the keys before Friday | Don't forget the keys | 2027-01-08
  Need 3 quotes by next Wednesday | Need 3 quotes | 2027-01-13
  Need 3 quotes by Wednesday next week | Need 3 quotes | 2027-01-13
  Need 3 quotes by next Wed 13th | Need 3 quotes | 2027-01-13
  Need 3 quotes by Wednesday 13 January 2027 | Need 3 quotes | 2027-01-13
  Need 3 quotes by Wednesday, January 13 | Need 3 quotes | 2027-01-13
  Need 3 quotes by 13 Jan (Wed) | Need 3 quotes | 2027-01-13
  Need 3 quotes by Wed 13/1 | Need 3 quotes | 2027-01-13
  Need 3 quotes by 13-Jan | Need 3 quotes | 2027-01-13
  Need 3 quotes by 13Jan | Need 3 quotes | 2027-01-13
  Need 3 quotes by a week on Wednesday | Need 3 quotes | 2027-01-13
  Need 3 quotes by a week today | Need 3 quotes | 2027-01-12
  Need 3 quotes by a fortnight on Monday | Need 3 quotes | 2027-01-25
  Need 3 quotes by tomorrow week | Need 3 quotes | 2027-01-13
  Need 3 quotes by Friday in two weeks | Need 3 quotes | 2027-01-22
  Need 3 quotes by this coming Monday | Need 3 quotes | 2027-01-11
  Payroll by month end | Payroll | 2027-01-31
  Payroll by end of next month | Payroll | 2027-02-28
  Payroll by the 25th of the month | Payroll | 2027-01-25
  Payroll due 25th | Payroll | 2027-01-25
  Payroll, due date 25 Jan | Payroll | 2027-01-25
  Payroll [due 25 Jan] | Payroll | 2027-01-25
  Payroll — by 25 Jan | Payroll | 2027-01-25
  Payroll; due tomorrow | Payroll | 2027-01-06
  Payroll by 25 Jan - urgent | Payroll - urgent | 2027-01-25
  Payroll by 25 Jan (ask Jo first) | Payroll (ask Jo first) | 2027-01-25
  Payroll by 25 Jan. Ask Jo first | Payroll. Ask Jo first | 2027-01-25
  Payroll by Friday 👍 | Payroll 👍 | 2027-01-08
  Payroll for March by 25 March | Payroll for March | 2027-03-25
  Timesheets for week ending 10 Jan by Monday | Timesheets for week ending 10 Jan | 2027-01-11
  Move Tuesday's meeting by tomorrow | Move Tuesday's meeting | 2027-01-06
  Cancel the Sunday Times by Friday | Cancel the Sunday Times | 2027-01-08
  Cancel the Sunday Times tomorrow | Cancel the Sunday Times | 2027-01-06
  Pay invoice dated 3 December today | Pay invoice dated 3 December | 2027-01-05
  Book a table for Friday tomorrow | Book a table for Friday | 2027-01-06
  By 20 Jan send the renewal for 1 April | send the renewal for 1 April | 2027-01-20
  By the 20th send the renewal | send the renewal | 2027-01-20
  Before Friday, ring the bank | ring the bank | 2027-01-08
  Put the bins out tomorrow | Put the bins out | 2027-01-06
  Ring the bank tmrw | Ring the bank | 2027-01-06
  Ring the bank (tomorrow) | Ring the bank | 2027-01-06
  Review the trial in six months | Review the trial | 2027-07-05
  Review the trial in a couple of weeks | Review the trial | 2027-01-19
  Review the trial in 1 week | Review the trial | 2027-01-12
  Order 20 by tomorrow | Order 20 | 2027-01-06
  Proofs by noon on Thursday | = | 2027-01-07
  Proofs by Thursday at 4 | = | 2027-01-07
  Quote approved by Jun 2 times | = | 2027-06-02
  Proofs by Friday fortnight | Proofs | 2027-01-22
  Proofs by Friday 15th or earlier | Proofs | 2027-01-15
  Chase if not paid by Friday | = | 2027-01-08
  Proofs by tonight | = | 2027-01-05
  Proofs by close of business Friday | = | 2027-01-08
  The tender is due on 29 January | = | 2027-01-29
  @zoe, chase the oak | chase the oak | | Zoë
  @Zoë - chase the oak | chase the oak | | Zoë
  @okafor chase the oak | chase the oak | | Ben Okafor
  Chase the oak, @ben | Chase the oak | | Ben Okafor
  Chase the oak - @Sam Hill | Chase the oak | | Sam Hill
  Prepare the sales call @ben | Prepare the sales call | | Ben Okafor
  @ben ask @zoe about Monday | ask @zoe about Monday | | Ben Okafor
  @ben review minutes from Monday | review minutes from Monday | | Ben Okafor
  @ben ring the bank today | ring the bank | 2027-01-05 | Ben Okafor
  Ring the bank by Mon 18th @zoe | Ring the bank | 2027-01-18 | Zoë
`);
