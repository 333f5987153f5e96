"""The column names of Lapel's own export, Wild Apricot, CiviCRM, Tendenci and typed lists."""

from lapel.imports.columns import ImportField

MEMBER_FIELDS = [
    ImportField("email", "Email", ["email", "email address", "primary email"], is_required=True),
    ImportField("name", "Full name", ["full name", "name", "display name", "member name"]),
    ImportField("firstName", "First name", ["first name", "given name", "forename"]),
    ImportField("lastName", "Last name", ["last name", "family name", "surname"]),
    # In a hitobito export, "company" is a flag and "company_name" is the name.
    ImportField(
        "company",
        "Company",
        ["company name", "company", "organization", "organisation", "current employer", "employer"],
    ),
    ImportField("title", "Job title", ["job title", "position title", "position", "title"]),
    ImportField("phone", "Phone", ["phone", "phone number", "telephone", "mobile", "mobile phone"]),
    ImportField(
        "memberNumber",
        "Member number",
        [
            *["member number", "membership number", "member no", "membership no"],
            *["member id", "membership id", "user id"],
        ],
    ),
    ImportField(
        "tier", "Tier", ["tier", "membership tier", "membership level", "membership type", "level"]
    ),
    ImportField("status", "Status", ["membership status", "status detail", "status"]),
    ImportField(
        "startDate",
        "Start date",
        ["member since", "join dt", "join date", "joined", "start date", "membership start date"],
    ),
    ImportField(
        "expiryDate",
        "Expiry date",
        [
            *["expiry date", "renewal due", "membership expiration date", "expire dt"],
            *["expiration date", "expiry", "expiration", "expires", "renewal date", "end date"],
        ],
    ),
]
