{% extends "pages/base.html" %}
{% set tone, label, explanation = {
  "active": ("success", "Active", "This member is entitled to member benefits."),
  "grace": ("warning", "Grace period", "Renewal is due. Member benefits still apply."),
  "expired": ("danger", "Expired", "Member benefits no longer apply."),
  "pending": ("muted", "Pending", "Member benefits start once the dues are paid."),
}[status] %}
{% block title %}Membership check{% endblock %}
{% block content %}
<section class="card centered">
  <p class="secondary">Membership check</p>
  <h1>{{ name }}</h1>
  <p><span class="chip">{{ tier }}</span></p>
</section>
<section class="card centered {{ tone }}">
  <h2>{{ label }}</h2>
  <p>{{ explanation }}</p>
</section>
<p class="centered secondary">Checked on {{ format_date(today) }}</p>
{% endblock %}
