{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button %}
{% block preheader %}Your membership card, events and messages are in the Lapel app.{% endblock %}
{% block heading %}Your account is ready{% endblock %}
{% block content %}
<p>Hello{{ " " ~ name if name }},</p>
<p>{{ organization.name }} uses the Lapel app for membership cards, events and messages. <a href="{{ public_url }}/" style="color: #16233F;">Install it on your phone</a>, then open this link there.</p>
{{ render_button("Claim your account", public_url ~ "/auth/link/" ~ token) }}
<p class="secondary" style="color: #586784;">The link signs you in, so don’t forward it. It works once, for 7 days. After that, enter {{ email }} in the app and choose “Email me a sign-in link”.</p>
{% endblock %}
