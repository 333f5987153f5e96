{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button %}
{% block content %}
<p>{% block introduction %}{% endblock %}</p>
<p style="margin: 16px 0; padding: 18px; background: #F4F6FA; border-radius: 14px; font-size: 30px; line-height: 36px; font-weight: 700; letter-spacing: 6px; text-align: center;">{{ code }}</p>
{% block link %}
<p>Or, on your phone, use this link:</p>
{{ render_button("Continue in the app", public_url ~ "/auth/link/" ~ token) }}
{% endblock %}
<p style="color: #586784;">It works once, for 15 minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore this email.</p>
{% endblock %}
