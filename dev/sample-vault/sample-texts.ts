/** Fictitious papers, by file name. */
export const SAMPLE_TEXTS = {
  'Moving checklist.md': `# Moving checklist

The van comes on **Saturday at 8**. The keys are with *Sample Person B*.

## Before the day

- [x] Book the van
- [x] Redirect the post
- [ ] Read the meters

## Who to tell

| Who | Reference |
| --- | --- |
| Home insurance | SAMPLE-0042-7719 |
| Water | SAMPLE-5510 |

> The stopcock is under the kitchen sink.
`,
  'Bank statement.csv': `Date,Payee,Reference,Paid out,Paid in,Balance
1 May,Sampleton Lettings,Rent,950.00,,1432.18
3 May,Example Water,SAMPLE-5510,38.20,,1393.98
9 May,"Hardware, Paint & Co",Card,64.75,,1329.23
15 May,Example Insurance,SAMPLE-0042-7719,26.53,,1302.70
28 May,Example Employer Ltd,Salary,,2310.00,3612.70
`,
};

export const TENANCY_PARAGRAPHS = [
  ['Tenancy agreement', 'Between Sampleton Lettings and Sample Person A, for 1 Example Lane.'],
  ['Rent', 'The rent is £950 a month, and is due on the first day of each month.'],
  ['Deposit', 'The deposit of £1,095 is returned within 30 days of the end of the tenancy.'],
  ['Repairs', 'The landlord maintains the boiler and the roof. The tenant keeps the garden.'],
  ['Notice', 'Either party may end the tenancy with two months’ notice in writing.'],
] as const;
