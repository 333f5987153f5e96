{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button %}
{% block content %}
<p>Hello{{ " " ~ name if name }},</p>
<p>{{ organization.name }} uses the Lapel app for membership cards, events and messages. Install it on your phone, then open this link there.</p>
{{ render_button("Claim your account", public_url ~ "/auth/link/" ~ token) }}
<p style="color: #586784;">The link signs you in, so don’t forward it. It works once, for 7 days. After that, enter {{ email }} in the app and choose “Email me a sign-in link”.</p>
{% endblock %}
